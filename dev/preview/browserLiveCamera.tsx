import { LIVE_VIDEO_CONSTRAINTS, type LiveCamera } from '@/lib/studio/liveCamera';
import { PEER_CONFIGURATION } from '@/lib/studio/whipClient';

const PREVIEW_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** A computer has one camera, so flipping only mirrors the preview. */
export async function openBrowserLiveCamera(): Promise<LiveCamera> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: LIVE_VIDEO_CONSTRAINTS });
  const tracks = stream.getTracks();

  function attachStream(video: HTMLVideoElement | null): void {
    if (video) video.srcObject = stream;
  }

  return {
    renderPreview: (facing) => (
      <video ref={attachStream} autoPlay muted style={{ ...PREVIEW_STYLE, scale: facing === 'user' ? '-1 1' : '1' }} />
    ),
    createPeerConnection() {
      const connection = new RTCPeerConnection(PEER_CONFIGURATION);
      for (const track of tracks) connection.addTransceiver(track, { direction: 'sendonly', streams: [stream] });
      return connection;
    },
    setFacing: async () => undefined,
    setMuted: (isMuted) => stream.getAudioTracks().forEach((track) => (track.enabled = !isMuted)),
    close: () => tracks.forEach((track) => track.stop()),
  };
}
