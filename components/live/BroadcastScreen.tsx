import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes } from '@/constants/tokens';
import { HEARTBEAT_TIMEOUT_MS, type LiveSession } from '@/domain/studio/liveSession';
import { SECOND_MS } from '@/domain/time';
import { useBroadcast, useCameraControls } from '@/hooks/useBroadcast';
import { useIsOnline } from '@/hooks/useConnection';
import { useDraftStatus } from '@/hooks/useDrafts';
import { useLiveSessionActions } from '@/hooks/useLiveSessions';
import { playSuccessHaptic } from '@/lib/haptics';
import type { LiveCamera } from '@/lib/studio/liveCamera';

import { MediaScreen, MediaTitle } from '../studio/MediaScreen';
import { DraftBadge } from '../sync/DraftBadge';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ConnectionBanner } from '../ui/ConnectionBanner';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { useConfirm } from '../ui/SheetProvider';
import { useAction } from '../ui/useAction';
import { LiveComments, OnAirBadges } from './LiveAudience';
import { LiveListingRow } from './LiveListingRow';
import { ShownListingButton } from './ShownListingButton';

/** The camera with its controls, before and during the broadcast. */
export function BroadcastScreen({ session, camera }: { session: LiveSession; camera: LiveCamera }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const { endSession } = useLiveSessionActions();
  const draftStatus = useDraftStatus('liveSessions', session.id);
  const { status, startBroadcast } = useBroadcast(session.id, camera);
  const { facing, isMuted, flipCamera, toggleMute } = useCameraControls(camera);
  const isOnAir = status === 'live' || status === 'reconnecting';
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { runAction: confirmEnd } = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('live.endTitle'),
      message: t('live.endMessage'),
      confirmLabel: t('live.endStream'),
      cancelLabel: t('live.keepStreaming'),
      isDestructive: true,
    });
    if (isConfirmed) await endSession(session);
  });
  usePreventRemove(isOnAir, confirmEnd);

  const topBar = (
    <>
      {isOnAir ? (
        <OnAirBadges session={session} isReconnecting={status === 'reconnecting'} />
      ) : (
        <MediaTitle title={session.title} />
      )}
      {(isOnAir || session.status === 'live') && (
        <Button size="small" variant="scrim" label={t('live.end')} onPress={confirmEnd} />
      )}
    </>
  );
  const bottomBar = (
    <>
      {isOnAir ? (
        <LiveComments comments={session.recentComments ?? []} />
      ) : (
        <Row gap="sm" wrap>
          <Badge tone="scrim" icon="eyeOff" label={t('live.previewMessage')} />
          {draftStatus === 'failed' && <DraftBadge collection="liveSessions" recordId={session.id} />}
        </Row>
      )}
      {status === 'reconnecting' && (
        <Notice
          tone="warning"
          icon="wifiOff"
          message={t('live.reconnectingMessage', { seconds: HEARTBEAT_TIMEOUT_MS / SECOND_MS })}
        />
      )}
      {!isOnAir && !isOnline && (
        <View style={{ borderRadius: radius.control, overflow: 'hidden' }}>
          <ConnectionBanner />
        </View>
      )}
      <RowGroup>
        <LiveListingRow
          listingId={session.shownListingId}
          trailing={<Badge tone="brand" label={t('live.showing')} />}
        />
      </RowGroup>
      <Row gap="sm">
        <ShownListingButton session={session} />
        <IconButton
          icon={isMuted ? 'micOff' : 'mic'}
          variant={isMuted ? 'destructive' : 'scrim'}
          size={sizes.button}
          label={t(isMuted ? 'live.unmute' : 'live.mute')}
          onPress={toggleMute}
        />
        <IconButton
          icon="switchCamera"
          variant="scrim"
          size={sizes.button}
          label={t('studio.flipCamera')}
          onPress={flipCamera}
        />
      </Row>
      {!isOnAir && (
        <Button
          icon="radio"
          label={t(session.status === 'live' && status === 'idle' ? 'live.resume' : 'live.goLive')}
          // The server issues an ingest only for a session that has reached it.
          disabled={!isOnline || (session.status === 'scheduled' && draftStatus !== null)}
          onPress={() => startBroadcast().then(playSuccessHaptic)}
        />
      )}
    </>
  );

  return (
    <MediaScreen topBar={topBar} bottomBar={bottomBar}>
      {camera.renderPreview(facing)}
    </MediaScreen>
  );
}
