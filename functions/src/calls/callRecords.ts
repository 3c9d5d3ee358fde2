import type { Call, CallTarget } from '@/domain/calls/call';
import type { Chat } from '@/domain/chats/chat';
import { AppError } from '@/domain/errors';
import { maskPhone } from '@/domain/phone';
import type { FieldValues } from '@/domain/record';

import { findChatClient } from '../chats/chatRecords';
import { findClientByPhone, readPhone } from '../contacts/phones';
import { buildDocument, requireOwnRecord, type ReadContext } from '../core/records';

/** The other party of a call. `phone` is the raw number. */
interface CallContact extends Pick<Call, 'agentId' | 'target' | 'clientId' | 'contactName'> {
  phone: string;
}

/** Recognises a client by portal account, and otherwise by number. */
export async function identifyChatContact(context: ReadContext, chat: Chat, phone: string): Promise<CallContact> {
  const client = (await findChatClient(context, chat)) ?? (await findClientByPhone(context, chat.agentId, phone));
  return {
    agentId: chat.agentId,
    target: { collection: 'chats', recordId: chat.id },
    clientId: client?.id ?? null,
    contactName: client?.name ?? chat.displayName,
    phone,
  };
}

export async function requireOwnContact(
  context: ReadContext,
  target: CallTarget,
  agentId: string,
): Promise<CallContact> {
  const { collection, recordId } = target;
  const record = await requireOwnRecord(context, collection, recordId, agentId);
  const phone = await readPhone(context, collection, recordId);
  if (!phone) throw new AppError('noPhoneToCall', `${collection}/${recordId} has no phone`);

  if ('displayName' in record) return identifyChatContact(context, record, phone);
  return 'propertyOwnerName' in record
    ? { agentId, target, phone, clientId: null, contactName: record.propertyOwnerName }
    : { agentId, target, phone, clientId: record.id, contactName: record.name };
}

export function buildCallDocument(
  { agentId, phone, ...contact }: CallContact,
  direction: Call['direction'],
  startedAt: number,
): FieldValues {
  return buildDocument<'calls'>(agentId, {
    ...contact,
    direction,
    phoneMasked: maskPhone(phone),
    status: 'ringing',
    ringingParty: 'agent',
    startedAt,
    connectedAt: null,
    durationSec: null,
  });
}
