import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useCombinedUpload } from '@/hooks/useUploads';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Photo } from '../ui/Photo';
import { UploadStatus } from './UploadStatus';

interface MediaRowProps extends ListRowProps {
  thumbnailUrl: string | null;
  fileUrls: string[];
}

/** A row for a video or a tour, with the state of its uploads beneath it. */
export function MediaRow({ thumbnailUrl, fileUrls, ...row }: MediaRowProps): ReactNode {
  const { status } = useCombinedUpload(fileUrls);
  return (
    <View style={status !== 'uploaded' && styles.withUploadStatus}>
      <ListRow leading={<Photo uri={thumbnailUrl} style={styles.thumbnail} />} {...row} />
      <UploadStatus uris={fileUrls} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 44 },
  withUploadStatus: { paddingBottom: spacing.md },
});
