import type { OwnedRecord } from '../record';

export interface Call extends OwnedRecord {
  clientId: string | null;
  status: 'ringing' | 'connected' | 'ended' | 'noAnswer' | 'failed';
}
