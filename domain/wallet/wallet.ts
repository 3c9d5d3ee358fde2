import type { OwnedRecord } from '../record';

/** Its id is the agent's id. */
export interface Wallet extends OwnedRecord {
  balanceFen: number;
  currency: 'CNY';
}

export interface TopUp extends OwnedRecord {
  amountFen: number;
  status: 'pending' | 'paid' | 'failed';
  payRef: string | null;
  createdAt: number;
}

/** Its id is the hash of `portalClickId`. */
export interface ClickCharge extends OwnedRecord {
  promotionId: string;
  listingId: string;
  portalClickId: string;
  channel: 'web' | 'mobileSite' | 'app';
  at: number;
  amountFen: number;
}
