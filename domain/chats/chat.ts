import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';

/** One conversation between an agent and a portal user. A client with the same `portalUserRef` is its client. */
export interface Chat extends OwnedRecord {
  portalUserRef: string;
}

export interface Message extends OwnedRecord {
  chatId: string;
  portalSync?: PortalSync;
}
