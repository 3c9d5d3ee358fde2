import type { IncomingCall } from '@/domain/calls/contracts';

import { readOrBuildChat, writeChat } from '../chats/chatRecords';
import { readPhone } from '../contacts/phones';
import { hashId } from '../core/hash';
import { readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { buildCallDocument, identifyChatContact } from './callRecords';

type IncomingCallReply = { accepted: false } | { accepted: true; callId: string; agentPhone: string };

/** Tells the relay which number to ring. The caller's number is kept with a chat, so that the agent can call back. */
export function receiveCall({ db, getNowMs }: Dependencies, input: IncomingCall): Promise<IncomingCallReply> {
  const { agentId, relayCallId, phone } = input;
  const callRef = db.doc(`calls/${hashId(agentId, relayCallId)}`);

  return db.runTransaction<IncomingCallReply>(async (transaction) => {
    const context = { db, transaction };
    const [agent, agentPhone, { exists: isRedelivery }] = await Promise.all([
      readRecord(context, 'agents', agentId),
      readPhone(context, 'agents', agentId),
      transaction.get(callRef),
    ]);
    if (!agent?.contactVisible || !agentPhone) return { accepted: false };

    if (!isRedelivery) {
      const { chat } = await readOrBuildChat(context, input);
      const contact = await identifyChatContact(context, chat, phone);
      writeChat(context, chat, phone);
      transaction.set(callRef, buildCallDocument(contact, 'inbound', getNowMs()));
    }
    return { accepted: true, callId: callRef.id, agentPhone };
  });
}
