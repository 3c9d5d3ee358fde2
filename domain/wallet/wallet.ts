import type { PortalChannel, PromotionStatus } from '../promotions/promotion';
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
  /** The gateway's payment page. */
  paymentUrl?: string;
  /** Set when the payment arrived after the wallet was deleted. */
  isRefundDue?: true;
  createdAt: number;
}

type NoChargeReason = Exclude<PromotionStatus, 'active'> | 'lowBalance' | 'unknownPromotion';

/** Its id is the hash of `portalClickId`. A click on an unknown promotion has an empty `agentId` and `listingId`. */
export interface ClickCharge extends OwnedRecord {
  promotionId: string;
  listingId: string;
  portalClickId: string;
  channel: PortalChannel;
  /** The time of receipt, which decides the day of the charge. */
  at: number;
  amountFen: number;
  /** Set when `amountFen` is 0. */
  noChargeReason?: NoChargeReason | null;
}
