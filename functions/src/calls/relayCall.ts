import * as logger from 'firebase-functions/logger';

import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { getCallPhase, isCallActive } from '@/domain/calls/call';
import type { endCallContract, relayCallContract } from '@/domain/calls/contracts';
import { AppError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';

import { readPhone } from '../contacts/phones';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { requireOwnRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { postCall, postHangUp, type RelayRequest } from '../partners/callRelay';
import { PartnerError } from '../partners/client';
import { applyCallEvent, failCall } from './callEvents';
import { buildCallDocument, requireOwnContact } from './callRecords';

export const CALL_RATE_LIMIT: RateLimit = { name: 'relayCall', maxAttempts: 40, windowMs: HOUR_MS };

/** Returns null when the call already exists. */
function createCall(
  { db, getNowMs }: Dependencies,
  { callId, ...target }: CallableInput<typeof relayCallContract>,
  agentId: string,
): Promise<RelayRequest | null> {
  return db.runTransaction(async (transaction) => {
    const ref = db.doc(`calls/${callId}`);
    const snapshot = await transaction.get(ref);
    if (snapshot.get('agentId') === agentId) return null;
    if (snapshot.exists) throw new AppError('notAllowed', `callId (${callId}) belongs to another agent`);

    const contact = await requireOwnContact({ db, transaction }, target, agentId);
    const agentPhone = await readPhone({ db, transaction }, 'agents', agentId);
    if (!agentPhone) throw new Error(`agent (${agentId}) has no phone`);
    transaction.set(ref, buildCallDocument(contact, 'outbound', getNowMs()));
    return { callId, agentId, agentPhone, contactPhone: contact.phone };
  });
}

/** A failure of the relay is the call's status, not an error, so that the call screen shows it. */
export async function relayCall(
  dependencies: Dependencies,
  input: CallableInput<typeof relayCallContract>,
  agent: Agent,
): Promise<{ serverTimeMs: number }> {
  await consumeRateLimit(dependencies, CALL_RATE_LIMIT, agent.id);
  const request = await createCall(dependencies, input, agent.id);
  try {
    if (request) await postCall(dependencies.partners.calls, request);
  } catch (error) {
    if (!(error instanceof PartnerError)) throw error;
    logger.warn(`Relay request for call ${input.callId} failed: ${error.message}`);
    // A relay whose reply timed out may already have reported progress.
    await failCall(dependencies, input.callId, (call) => getCallPhase(call) === 'ringingAgent');
  }
  return { serverTimeMs: dependencies.getNowMs() };
}

export async function endCall(
  dependencies: Dependencies,
  { callId }: CallableInput<typeof endCallContract>,
  agent: Agent,
): Promise<void> {
  if (!isCallActive(await requireOwnRecord(dependencies, 'calls', callId, agent.id))) return;
  try {
    await applyCallEvent(dependencies, { ...(await postHangUp(dependencies.partners.calls, callId)), callId });
  } catch (error) {
    if (!(error instanceof PartnerError) || error.failure !== 'refused') throw error;
    // The relay does not know the call, so no report will come.
    await failCall(dependencies, callId, isCallActive);
  }
}
