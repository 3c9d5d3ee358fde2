import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { MediaBucket } from './media/mediaBucket';
import { createPartnerClient, type PartnerClient, type PartnerName, type PartnerSettings } from './partners/client';
import { createPushService, type PushService } from './push/pushService';

/** What an entry point hands in. */
export interface Environment {
  db: Firestore;
  auth: Auth;
  mediaBucket: MediaBucket;
  getPartnerSettings: (partner: PartnerName) => PartnerSettings;
  /** Keys the hashes of phone numbers and sign-in codes. Changing it detaches every account from its number. */
  hashSecret: string;
  getNowMs: () => number;
}

/** The first parameter of every handler. */
export interface Dependencies extends Environment {
  partners: Record<PartnerName, PartnerClient>;
  pushService: PushService;
}

export function createDependencies(environment: Environment): Dependencies {
  const { db, getPartnerSettings } = environment;
  const partners = {
    sms: createPartnerClient(getPartnerSettings('sms')),
    push: createPartnerClient(getPartnerSettings('push')),
    portal: createPartnerClient(getPartnerSettings('portal')),
    calls: createPartnerClient(getPartnerSettings('calls')),
    payments: createPartnerClient(getPartnerSettings('payments')),
  };
  return { ...environment, partners, pushService: createPushService(db, partners.push) };
}
