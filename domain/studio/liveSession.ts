import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';

export interface LiveSession extends OwnedRecord {
  channel: string;
  listingIds: string[];
  status: 'scheduled' | 'live' | 'ended';
  peakViewers: number;
  portalSync?: PortalSync;
}
