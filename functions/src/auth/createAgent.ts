import { AGENT_DEFAULTS } from '@/domain/agents/agent';
import type { createAgentContract } from '@/domain/agents/contracts';
import type { CallableInput } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { maskPhone } from '@/domain/phone';

import { readPhone } from '../contacts/phones';
import { requireUid, type Caller } from '../core/callable';
import { consumeRateLimit } from '../core/rateLimit';
import { buildDocument } from '../core/records';
import type { Dependencies } from '../dependencies';
import { createStore, INVITATION_ATTEMPTS, redeemInvitation } from '../stores/membership';

/** Creates the caller's profile and wallet. A repeated call changes nothing. */
export async function createAgent(
  dependencies: Dependencies,
  { storeName, invitationCode, ...profile }: CallableInput<typeof createAgentContract>,
  caller: Caller,
): Promise<void> {
  const { db, getNowMs } = dependencies;
  const agentId = requireUid(caller);
  if (invitationCode) await consumeRateLimit(dependencies, INVITATION_ATTEMPTS, agentId);

  await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const agentRef = db.doc(`agents/${agentId}`);
    const phone = await readPhone(context, 'agents', agentId);
    if (!phone) throw new AppError('notAllowed', `uid (${agentId}) has no verified phone`);
    if ((await transaction.get(agentRef)).exists) return;

    const createdAt = getNowMs();
    const agent = {
      ...AGENT_DEFAULTS,
      ...profile,
      ...(invitationCode && (await redeemInvitation(context, invitationCode, createdAt))),
      ...(storeName && createStore(context, { name: storeName, city: profile.city, createdAt })),
      districts: [...new Set(profile.districts)],
      phone: maskPhone(phone),
      createdAt,
    };
    transaction.create(agentRef, buildDocument<'agents'>(agentId, agent));
    transaction.create(
      db.doc(`wallets/${agentId}`),
      buildDocument<'wallets'>(agentId, { balanceFen: 0, currency: 'CNY' }),
    );
  });
}
