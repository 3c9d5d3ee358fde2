import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Environment } from '@/functions/src/dependencies';
import { PARTNER_TIMEOUT_MS, type PartnerName } from '@/functions/src/partners/client';

import { getServiceUrl, PROJECT_ID } from '../settings';
import { createSandboxBucket } from '../standIns/sandboxBucket';
import { readBackendAddress } from './address';

export function getSandboxSecret(partner: PartnerName): string {
  return `whsec_${Buffer.from(`menpai-sandbox-secret-${partner}`).toString('base64')}`;
}

/** Builds the environment of the emulated functions, which the seed and the handler tests use too. */
export function createLocalEnvironment(projectId = PROJECT_ID, partnerTimeoutMs = PARTNER_TIMEOUT_MS): Environment {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST is not set. Run this through an npm script, such as `npm test -- <path>`.',
    );
  }
  const address = readBackendAddress();
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mediaBucket: createSandboxBucket(address),
    hashSecret: 'menpai-sandbox-hash-secret',
    getNowMs: Date.now,
    getPartnerSettings: (partner) => ({
      baseUrl: `${getServiceUrl(address, 'sandbox')}/${partner}`,
      secret: getSandboxSecret(partner),
      timeoutMs: partnerTimeoutMs,
    }),
  };
}
