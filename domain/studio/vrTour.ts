import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';

export interface VrTour extends OwnedRecord {
  listingId: string;
  panoramaUrls: string[];
  status: 'processing' | 'ready' | 'failed';
  portalSync?: PortalSync;
}
