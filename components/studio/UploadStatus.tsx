import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useConnection';
import { useRetryUploads } from '@/hooks/useRetryUploads';
import { useCombinedUpload } from '@/hooks/useUploads';

import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

/** Shows the progress of `uris`, or their failure with Retry. It renders nothing once they are stored. */
export function UploadStatus({ uris }: { uris: string[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryUploads = useRetryUploads();
  const { status, progress } = useCombinedUpload(uris);
  if (status === 'uploaded') return null;
  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: () => retryUploads(uris) };
    return <Notice tone="error" icon="cloudAlert" message={t('studio.uploadFailed')} action={action} />;
  }
  return (
    <Column gap="xs">
      <ProgressBar progress={progress} />
      <Text variant="caption" color="tertiary">
        {isOnline ? t('studio.uploading', { percent: Math.floor(progress * 100) }) : t('studio.uploadWaiting')}
      </Text>
    </Column>
  );
}
