import { cardPortalTarget } from '@/functions/src/account/cardPortalTarget';
import { listingPortalTarget } from '@/functions/src/listings/listingPortalTarget';
import { livePortalTarget, tourPortalTarget } from '@/functions/src/studio/portalTargets';

import { buildListing } from '../support/builders';
import { buildLiveSession, buildRoom } from '../support/studioBuilders';

const TEXT = '看房13600005508';
const AGENT = { name: 'Chen Jing', storeName: null, introduction: '' };

test.each([
  ["a listing's community", listingPortalTarget, buildListing({ status: 'published', community: TEXT })],
  ["a listing's address", listingPortalTarget, buildListing({ status: 'published', address: TEXT })],
  ["a card's name", cardPortalTarget, { ...AGENT, name: TEXT }],
  ["a card's store name", cardPortalTarget, { ...AGENT, storeName: TEXT }],
  ["a card's introduction", cardPortalTarget, { ...AGENT, introduction: TEXT }],
  ["a live session's title", livePortalTarget, buildLiveSession(buildListing(), { title: TEXT })],
  ["a tour's room name", tourPortalTarget, { status: 'ready', rooms: [buildRoom({ name: TEXT })] }],
])('masks a number in %s', (_name, target, record) => {
  expect(JSON.stringify(target.buildPayload(record))).toContain('看房136****5508');
});
