import { randomUUID } from 'node:crypto';

import * as z from 'zod/mini';

import { emptySchema, externalIdSchema } from '@/domain/schemas';
import { liveIngestSchema, type LiveIngest } from '@/domain/studio/contracts';
import type { LiveSession, LiveSessionContent } from '@/domain/studio/liveSession';
import type { TourContent } from '@/domain/studio/vrTour';

import type { PartnerClient } from './client';

export type PortalLiveSession = LiveSessionContent & Pick<LiveSession, 'agentId' | 'status'>;

export function putTour(
  portal: PartnerClient,
  tourId: string,
  body: TourContent & { listingId: string; version: number },
): Promise<unknown> {
  return portal.sendRequest({ method: 'PUT', path: `/tours/${tourId}`, body, replySchema: emptySchema });
}

export function putLiveSession(
  portal: PartnerClient,
  sessionId: string,
  body: PortalLiveSession & { version: number },
): Promise<unknown> {
  return portal.sendRequest({ method: 'PUT', path: `/live-sessions/${sessionId}`, body, replySchema: emptySchema });
}

/** Each request has its own idempotency key, because a reconnect needs a token that has not expired. */
export function requestIngest(
  portal: PartnerClient,
  { id, agentId }: LiveSession,
): Promise<LiveIngest & { channel: string }> {
  return portal.sendRequest({
    method: 'POST',
    path: `/live-sessions/${id}/ingests`,
    body: { agentId },
    idempotencyKey: randomUUID(),
    replySchema: z.extend(liveIngestSchema, { channel: externalIdSchema }),
  });
}
