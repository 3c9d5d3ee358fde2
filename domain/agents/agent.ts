import type { Language } from '../language';
import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';

export const MAX_NAME_LENGTH = 40;
export const MAX_SERVICE_DISTRICTS = 10;
export const MAX_STORE_MEMBERS = 50;

export const NOTIFICATION_KINDS = ['leads', 'chats', 'calls', 'wallet', 'agenda', 'alerts'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export interface Agent extends OwnedRecord {
  name: string;
  /** Masked. The raw number is in the server-only `phones` collection. */
  phone: string;
  role: 'agent' | 'manager';
  storeId: string | null;
  storeName: string | null;
  city: string;
  districts: string[];
  contactVisible: boolean;
  photoUrl: string | null;
  introduction: string;
  licenseNumber: string;
  /** The language of pushes. */
  language: Language;
  mutedNotifications: NotificationKind[];
  /** Null until the agent edits the default quick replies. */
  quickReplies: string[] | null;
  priceAlertPercent: number;
  lastLeadOfferedAt: number;
  createdAt: number;
  portalSync?: PortalSync;
}

export interface Store {
  id: string;
  name: string;
  city: string;
  createdAt: number;
}

/** A server-only document whose id is the invitation code. */
export interface Invitation {
  storeId: string;
  expiresAt: number;
}

export const AGENT_DEFAULTS = {
  role: 'agent',
  storeId: null,
  storeName: null,
  contactVisible: true,
  photoUrl: null,
  introduction: '',
  licenseNumber: '',
  language: 'zh',
  mutedNotifications: [],
  quickReplies: null,
  priceAlertPercent: 3,
  lastLeadOfferedAt: 0,
} satisfies Partial<Agent>;
