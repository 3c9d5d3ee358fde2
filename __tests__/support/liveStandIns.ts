/** A send-only VP8 offer without candidates. The sandbox answers it, and no packet is ever sent. */
const OFFER_SDP = [
  'v=0',
  'o=- 1 1 IN IP4 127.0.0.1',
  's=-',
  't=0 0',
  'a=group:BUNDLE 0',
  'm=video 9 UDP/TLS/RTP/SAVPF 96',
  'c=IN IP4 127.0.0.1',
  'a=mid:0',
  'a=ice-ufrag:test',
  `a=ice-pwd:${'0'.repeat(22)}`,
  `a=fingerprint:sha-256 ${Array(32).fill('00').join(':')}`,
  'a=setup:actpass',
  'a=sendonly',
  'a=rtcp-mux',
  'a=rtpmap:96 VP8/90000',
  '',
].join('\r\n');

/** Enters `stateAfterAnswer` as soon as it has the server's answer. */
export function createPeerConnectionStandIn(stateAfterAnswer = 'connected') {
  const connection = {
    connectionState: 'new',
    onconnectionstatechange: null,
    createOffer: async () => ({ sdp: OFFER_SDP }),
    setConfiguration: jest.fn(),
    setLocalDescription: jest.fn(async () => undefined),
    setRemoteDescription: jest.fn(async () => connection.setConnectionState(stateAfterAnswer)),
    close: () => connection.setConnectionState('closed'),
    setConnectionState(connectionState: string) {
      connection.connectionState = connectionState;
      connection.onconnectionstatechange?.();
    },
  };
  return connection;
}

export function createLiveCameraStandIn() {
  return {
    renderPreview: () => null,
    createPeerConnection: jest.fn(() => createPeerConnectionStandIn()),
    setMuted: jest.fn(),
    setFacing: jest.fn(async () => undefined),
    close: jest.fn(),
  };
}
