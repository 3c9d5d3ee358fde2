import * as z from 'zod/mini';

import type { PublicListing } from '@/domain/listings/listing';
import { emptySchema, externalIdSchema } from '@/domain/schemas';

import type { PartnerClient } from './client';

export interface PortalListing extends PublicListing {
  agentId: string;
  qualityScore: number;
  vrTourId: string | null;
}

export function putListing(
  portal: PartnerClient,
  listingId: string,
  body: PortalListing & { version: number },
): Promise<{ portalRef: string }> {
  const replySchema = z.object({ portalRef: externalIdSchema });
  return portal.sendRequest({ method: 'PUT', path: `/listings/${listingId}`, body, replySchema });
}

export async function withdrawListing(portal: PartnerClient, listingId: string, version: number): Promise<void> {
  const path = `/listings/${listingId}`;
  await portal.sendRequest({ method: 'DELETE', path, body: { version }, replySchema: emptySchema });
}
