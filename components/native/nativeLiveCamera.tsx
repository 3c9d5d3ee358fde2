import { StyleSheet } from 'react-native';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import { LIVE_VIDEO_CONSTRAINTS, type LiveCamera } from '@/lib/studio/liveCamera';
import { PEER_CONFIGURATION } from '@/lib/studio/whipClient';

export async function openNativeLiveCamera(): Promise<LiveCamera> {
  const stream = await mediaDevices.getUserMedia({ audio: true, video: LIVE_VIDEO_CONSTRAINTS });
  return {
    renderPreview: (facing) => (
      <RTCView
        streamURL={stream.toURL()}
        mirror={facing === 'user'}
        objectFit="cover"
        style={StyleSheet.absoluteFill}
      />
    ),
    createPeerConnection() {
      const connection = new RTCPeerConnection(PEER_CONFIGURATION);
      stream
        .getTracks()
        .forEach((track) => connection.addTransceiver(track, { direction: 'sendonly', streams: [stream] }));
      return connection;
    },
    setMuted: (isMuted) => stream.getAudioTracks().forEach((track) => (track.enabled = !isMuted)),
    async setFacing(facingMode) {
      await stream.getVideoTracks()[0]?.applyConstraints({ ...LIVE_VIDEO_CONSTRAINTS, facingMode });
    },
    close: () => stream.release(),
  };
}
