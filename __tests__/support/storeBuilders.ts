import { randomUUID } from 'node:crypto';

import { SHANGHAI } from '@/domain/regions';
import { DAY_MS } from '@/domain/time';

/** Writes a store with the manager Chen Jing, the members Wang Lei and Li Na, and a valid invitation code. */
export async function seedStore({ db, dependencies, seedAgent }) {
  const nowMs = dependencies.getNowMs();
  const storeId = randomUUID();
  const storeName = 'Century Park Store';
  const invitationCode = randomUUID().slice(0, 8).toUpperCase();
  await db.doc(`stores/${storeId}`).set({ name: storeName, city: SHANGHAI, createdAt: nowMs });
  await db.doc(`invitations/${invitationCode}`).set({ storeId, expiresAt: nowMs + DAY_MS });
  // With contact switched off, the lead webhooks of other tests cannot change these agents' totals.
  const profile = { storeId, storeName, contactVisible: false };
  return {
    storeId,
    invitationCode,
    manager: await seedAgent({ ...profile, name: 'Chen Jing', role: 'manager' }),
    member: await seedAgent({ ...profile, name: 'Wang Lei' }),
    secondMember: await seedAgent({ ...profile, name: 'Li Na' }),
  };
}
