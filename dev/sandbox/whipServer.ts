import { randomUUID } from 'node:crypto';

import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';
import type { RTCPeerConnection } from 'werift';

import { LOOPBACK_HOST } from '../settings';

/** Without every one of these options, werift contacts a public STUN server. */
const LOOPBACK_ICE_OPTIONS = {
  iceLite: true,
  iceServers: [],
  iceUseIpv4: false,
  iceUseIpv6: false,
  iceAdditionalHostAddresses: [LOOPBACK_HOST],
  iceInterfaceAddresses: { udp4: LOOPBACK_HOST },
};

/** Receives the stream of one session and counts its RTP packets. A new publisher replaces the previous one. */
export class StreamReceiver {
  readonly token = randomUUID();
  readonly packetCounts = { video: 0, audio: 0 };
  resourceId: string | null = null;
  private connection?: RTCPeerConnection;

  async acceptOffer(offerSdp: string): Promise<string | undefined> {
    // Loading werift takes about a second, and most runs of the sandbox receive no stream.
    const werift = await import('werift');
    await this.closeConnection();
    const connection = new werift.RTCPeerConnection(LOOPBACK_ICE_OPTIONS);
    this.connection = connection;
    connection.onTrack.subscribe((track) => {
      const kind = track.kind === 'video' ? 'video' : 'audio';
      track.onReceiveRtp.subscribe(() => (this.packetCounts[kind] += 1));
    });
    await connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    await connection.setLocalDescription(await connection.createAnswer());
    this.resourceId = randomUUID();
    return connection.localDescription?.sdp;
  }

  async closeConnection(): Promise<void> {
    const { connection } = this;
    this.connection = undefined;
    this.resourceId = null;
    await connection?.close();
  }
}

/** Plays the portal's WHIP endpoint (RFC 9725). `receivers` is keyed by session id. */
export function createWhipRouter(receivers: Map<string, StreamReceiver>): Router {
  const requireToken: RequestHandler<{ sessionId: string }> = (request, response, next) => {
    const receiver = receivers.get(request.params.sessionId);
    if (receiver && request.get('authorization') === `Bearer ${receiver.token}`) next();
    else response.sendStatus(401);
  };

  return Router()
    .use(cors({ exposedHeaders: ['location', 'link', 'retry-after'] }))
    .use('/:sessionId', requireToken)
    .post('/:sessionId', express.text({ type: 'application/sdp' }), async ({ params, body, originalUrl }, response) => {
      const receiver = receivers.get(params.sessionId);
      const answerSdp = await receiver?.acceptOffer(body);
      response.status(201).location(`${originalUrl}/${receiver?.resourceId}`).type('application/sdp').send(answerSdp);
    })
    .delete('/:sessionId/:resourceId', async ({ params }, response) => {
      const receiver = receivers.get(params.sessionId);
      if (receiver?.resourceId === params.resourceId) await receiver.closeConnection();
      response.sendStatus(200);
    });
}
