import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createLiveIngestContract, recordLiveHeartbeatContract } from '@/domain/studio/contracts';
import { callFunction } from '@/lib/api/callables';
import { useServices } from '@/lib/services/context';
import { Broadcaster, type BroadcastStatus } from '@/lib/studio/broadcaster';
import type { CameraFacing, LiveCamera } from '@/lib/studio/liveCamera';
import { publishStream } from '@/lib/studio/whipClient';

/** Holds the camera and the microphone open while the component is mounted. */
export function useLiveCamera(): LiveCamera | 'opening' | 'failed' {
  const { openLiveCamera } = useServices();
  const [camera, setCamera] = useState<LiveCamera | 'opening' | 'failed'>('opening');

  useEffect(() => {
    const opening = openLiveCamera().catch(() => undefined);
    void opening.then((openedCamera) => setCamera(openedCamera ?? 'failed'));
    return () => void opening.then((openedCamera) => openedCamera?.close());
  }, [openLiveCamera]);

  return camera;
}

interface CameraControls {
  facing: CameraFacing;
  isMuted: boolean;
  flipCamera: () => Promise<void>;
  toggleMute: () => void;
}

export function useCameraControls(camera: LiveCamera): CameraControls {
  const [facing, setFacing] = useState<CameraFacing>('environment');
  const [isMuted, setIsMuted] = useState(false);
  return {
    facing,
    isMuted,
    async flipCamera() {
      const nextFacing = facing === 'user' ? 'environment' : 'user';
      await camera.setFacing(nextFacing);
      setFacing(nextFacing);
    },
    toggleMute() {
      camera.setMuted(!isMuted);
      setIsMuted(!isMuted);
    },
  };
}

/** Publishes `camera` to the session from `startBroadcast` until the component unmounts. */
export function useBroadcast(
  sessionId: string,
  camera: LiveCamera,
): { status: BroadcastStatus; startBroadcast: () => Promise<void> } {
  const { firebase, network } = useServices();
  const [broadcaster] = useState(
    () =>
      new Broadcaster({
        network,
        async openPublication(onDisconnect) {
          const ingest = await callFunction(firebase, createLiveIngestContract, { sessionId });
          return publishStream(camera.createPeerConnection(), ingest, onDisconnect);
        },
        sendHeartbeat: () => callFunction(firebase, recordLiveHeartbeatContract, { sessionId }),
      }),
  );
  useEffect(() => () => broadcaster.stopBroadcast(), [broadcaster]);

  return { status: useStore(broadcaster.store).status, startBroadcast: () => broadcaster.startBroadcast() };
}
