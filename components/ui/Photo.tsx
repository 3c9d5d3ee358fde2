import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/constants/tokens';
import { useServices } from '@/lib/services/context';
import { createStyles } from '@/lib/theme';

import { Icon } from './Icon';

interface PhotoProps {
  uri: string | null;
  /** Sets the size, and the radius if it is not the small one. */
  style: StyleProp<ViewStyle>;
  /** Overlays, such as badges. */
  children?: ReactNode;
}

/** A cropped picture on a plain background. An icon replaces a picture that is missing or fails to load. */
export function Photo({ uri, style, children }: PhotoProps): ReactNode {
  const styles = useStyles();
  const { deviceFiles } = useServices();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {(uri === null || uri === failedUri) && <Icon name="image" color="tertiary" />}
      {uri !== null && (
        <Image
          source={deviceFiles.resolveUri(uri)}
          recyclingKey={uri}
          contentFit="cover"
          transition={120}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
