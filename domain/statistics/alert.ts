import type { OwnedRecord } from '../record';

export interface Alert extends OwnedRecord {
  createdAt: number;
}
