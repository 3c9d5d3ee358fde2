export type PartnerFailure = 'refused' | 'unreachable';

/** The result of the last attempt to send a record to the portal. */
export interface PortalSync {
  status: 'synced' | 'failed';
  failure: PartnerFailure | null;
  /** Hash of the payload that was sent. A write that leaves the payload unchanged sends nothing. */
  payloadHash: string;
  version: number;
  failureCount: number;
  retryAt: number | null;
}
