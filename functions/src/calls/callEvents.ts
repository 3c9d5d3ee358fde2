import {
  ACTIVE_CALL_STATUSES,
  getCallChanges,
  getCallPhase,
  isCallLogged,
  isCallStale,
  type Call,
  type CallEvent,
} from '@/domain/calls/call';
import { QUERIES } from '@/domain/calls/queries';

import { logContact } from '../chats/logContact';
import { processQueryResults } from '../core/batches';
import { buildQuery } from '../core/queries';
import { addTimestamp, modifyRecord, readRecord, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { notifyAgent, type AgentNotification } from '../push/notifyAgent';

const UNANSWERED_CALL_NOTES = {
  inbound: { zh: '客户来电，未接听', en: 'Missed call from the client' },
  outbound: { zh: '去电，客户未接听', en: 'Called, no answer' },
};

/** An unanswered call is logged as a note, so that it does not count as contact with the client. */
async function logCall(context: TransactionContext, call: Call): Promise<void> {
  const { id, agentId, clientId, direction, startedAt: at, durationSec } = call;
  const client = clientId && (await readRecord(context, 'clients', clientId));
  if (!client) return;
  if (durationSec) return logContact(context, client, id, { type: 'call', at, text: '', durationSec });

  const agent = await readRecord(context, 'agents', agentId);
  if (!agent) return;
  const text = UNANSWERED_CALL_NOTES[direction][agent.language];
  await logContact(context, client, id, { type: 'note', at, text, durationSec: null });
}

function buildMissedCallNotification({ id, contactName }: Call): AgentNotification {
  return {
    kind: 'calls',
    url: `/calls/${id}`,
    text: {
      zh: { title: '未接来电', body: `${contactName}通过你的名片来电，点击回拨。` },
      en: { title: 'Missed call', body: `${contactName} called from your card. Tap to call back.` },
    },
  };
}

/** Applies a report of the relay. An unknown call is ignored, because its client may have been deleted. */
export async function applyCallEvent(dependencies: Dependencies, event: CallEvent & { callId: string }): Promise<void> {
  const { db, getNowMs } = dependencies;
  const changedCall = await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const storedCall = await readRecord(context, 'calls', event.callId);
    const changes = storedCall && getCallChanges(storedCall, event, getNowMs());
    if (!changes) return undefined;

    const call = { ...storedCall, ...changes };
    if (isCallLogged(call)) await logCall(context, call);
    transaction.update(db.doc(`calls/${call.id}`), addTimestamp(changes));
    return call;
  });
  if (changedCall && getCallPhase(changedCall) === 'missed') {
    await notifyAgent(dependencies, changedCall.agentId, buildMissedCallNotification(changedCall));
  }
}

/** Marks the call failed if `shouldFail` still holds. It sets no duration, so a later report of the relay applies. */
export function failCall({ db }: Dependencies, callId: string, shouldFail: (call: Call) => boolean): Promise<void> {
  return modifyRecord(db, 'calls', callId, (call): Partial<Call> => (shouldFail(call) ? { status: 'failed' } : {}));
}

export function closeStaleCalls(dependencies: Dependencies): Promise<void> {
  const isStale = (call: Call): boolean => isCallStale(call, dependencies.getNowMs());
  const activeQuery = buildQuery(dependencies.db, QUERIES.callsByStatus, [ACTIVE_CALL_STATUSES]);
  return processQueryResults<Call>(activeQuery, async (call) => {
    if (isStale(call)) await failCall(dependencies, call.id, isStale);
  });
}
