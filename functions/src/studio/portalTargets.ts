import { maskPhonesInText } from '@/domain/phonesInText';
import type { TourContent } from '@/domain/studio/vrTour';

import { putLiveSession, putTour, type PortalLiveSession } from '../partners/portalStudio';
import type { PortalTarget } from '../portal/portalSync';
import { listOwnListings } from './liveSessions';

/** The portal shows a tour only through the `vrTourId` of a published listing, so a tour needs no withdrawal. */
export const tourPortalTarget: PortalTarget<'vrTours', TourContent & { listingId: string }, unknown> = {
  collection: 'vrTours',
  buildPayload({ status, listingId, rooms, hotspots }) {
    if (status !== 'ready') return null;
    return { listingId, rooms: rooms.map((room) => ({ ...room, name: maskPhonesInText(room.name).text })), hotspots };
  },
  sendPayload: (portal, { recordId, payload, version }) => putTour(portal, recordId, { ...payload, version }),
};

export const livePortalTarget: PortalTarget<'liveSessions', PortalLiveSession, unknown> = {
  collection: 'liveSessions',
  buildPayload({ agentId, status, title, listingIds, shownListingId, scheduledAt }) {
    return { agentId, status, title: maskPhonesInText(title).text, listingIds, shownListingId, scheduledAt };
  },
  async sendPayload(portal, { recordId, payload, version }, context) {
    const listingIds = (await listOwnListings(context, payload)).map(({ id }) => id);
    return putLiveSession(portal, recordId, { ...payload, listingIds, version });
  },
};
