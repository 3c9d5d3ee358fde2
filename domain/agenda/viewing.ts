import type { OwnedRecord } from '../record';

export interface Viewing extends OwnedRecord {
  clientId: string;
  listingIds: string[];
  startAt: number;
  status: 'scheduled' | 'done' | 'cancelled';
  feedback: string;
}
