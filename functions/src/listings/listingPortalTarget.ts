import { publicListingSchema } from '@/domain/listings/listing';
import { getQualityScore } from '@/domain/listings/quality';
import { maskPhonesInText } from '@/domain/phonesInText';

import { putListing, withdrawListing, type PortalListing } from '../partners/portalListings';
import type { PortalTarget } from '../portal/portalSync';

const FREE_TEXT_FIELDS = ['community', 'address', 'title', 'description'] as const;

export const listingPortalTarget: PortalTarget<'listings', PortalListing | 'withdrawn', { portalRef?: string }> = {
  collection: 'listings',
  buildPayload(listing) {
    // A callable can send a listing before its trigger has written `publishedAt`.
    if (listing.status !== 'published') return listing.publishedAt || listing.portalSync ? 'withdrawn' : null;
    const { agentId, vrTourId = null } = listing;
    // Listing the public fields, rather than omitting the private ones, keeps a new field private by default.
    const publicFields = Object.keys(publicListingSchema.shape);
    const publicListing = Object.fromEntries(Object.entries(listing).filter(([field]) => publicFields.includes(field)));
    const maskedText = Object.fromEntries(
      FREE_TEXT_FIELDS.map((field) => [field, maskPhonesInText(listing[field]).text]),
    );
    return {
      ...publicListing,
      ...maskedText,
      agentId,
      vrTourId,
      qualityScore: getQualityScore(listing),
    } as PortalListing;
  },
  async sendPayload(portal, { recordId, payload, version }) {
    if (payload !== 'withdrawn') return putListing(portal, recordId, { ...payload, version });
    await withdrawListing(portal, recordId, version);
    return {};
  },
  getSuccessChanges: (_listing, reply) => reply,
};
