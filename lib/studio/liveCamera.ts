import type { ReactNode } from 'react';

import type { PeerConnection } from './whipClient';

export type CameraFacing = 'user' | 'environment';

/** An open camera and microphone. It starts with the rear camera, unmuted. */
export interface LiveCamera {
  /** Fills its parent. */
  renderPreview(facing: CameraFacing): ReactNode;
  /** Returns a new connection that sends the camera's and the microphone's tracks. */
  createPeerConnection(): PeerConnection;
  setMuted(isMuted: boolean): void;
  setFacing(facing: CameraFacing): Promise<void>;
  close(): void;
}

export const LIVE_VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30, facingMode: 'environment' };
