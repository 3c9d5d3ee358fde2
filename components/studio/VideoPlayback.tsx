import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '@/constants/tokens';
import { useServices } from '@/lib/services/context';
import { createStyles } from '@/lib/theme';

import { useBlurListener } from '../ui/useBlurListener';
import { MediaError, MediaSpinner } from './MediaScreen';

/** Plays `uri` while it is mounted, with the platform's controls. It takes the free height of its parent. */
export function VideoPlayback({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useServices().deviceFiles.resolveUri(uri);
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useBlurListener(() => player.pause());

  async function reloadVideo(): Promise<void> {
    await player.replaceAsync(source);
    player.play();
  }

  return (
    <View style={styles.frame}>
      <VideoView player={player} nativeControls contentFit="contain" surfaceType="textureView" style={styles.video} />
      {status === 'loading' && <MediaSpinner />}
      {status === 'error' && <MediaError message={t('studio.video.playbackFailed')} onRetry={reloadVideo} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 360,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
