import { overlayMutations, type PendingMutation } from '../sync/mutation';
import { getShanghaiDay, MINUTE_MS } from '../time';
import { getMessageTime, type Message } from './chat';

const SEPARATOR_GAP_MS = 30 * MINUTE_MS;

export type DeliveryStatus = 'sending' | 'delivered' | 'failed';

export interface ThreadEntry {
  message: Message;
  /** Present until the server has the message. */
  mutation?: PendingMutation;
}

export interface ThreadRow extends ThreadEntry {
  /** Null for an inbound message, and for a delivered one that is not the latest delivered. */
  status: DeliveryStatus | null;
  /** Set on the first message of a day and after a pause. */
  separatorAt: number | null;
}

/** Lists the queued messages of all chats, in the order in which the agent wrote them. */
export function listQueuedEntries(mutations: PendingMutation[], agentId: string): Required<ThreadEntry>[] {
  const messageMutations = mutations.filter(({ collection }) => collection === 'messages');
  const messagesById = new Map<string, Message>();
  overlayMutations(messagesById, messageMutations, agentId);
  return messageMutations.flatMap((mutation) => {
    const message = messagesById.get(mutation.recordId);
    return message ? [{ message, mutation }] : [];
  });
}

export function sortMessages(messages: Iterable<Message>): Message[] {
  return [...messages].sort(
    (left, right) => getMessageTime(left) - getMessageTime(right) || (left.id < right.id ? -1 : 1),
  );
}

function getDeliveryStatus({ message, mutation }: ThreadEntry): DeliveryStatus | null {
  if (message.direction === 'inbound') return null;
  if (mutation?.failure || message.portalSync?.status === 'failed') return 'failed';
  return message.portalSync ? 'delivered' : 'sending';
}

/** Returns the rows oldest first. Queued messages come last, whatever time the phone's clock gave them. */
export function buildThreadRows(sortedMessages: Message[], queuedEntries: ThreadEntry[]): ThreadRow[] {
  const entries: ThreadEntry[] = [...sortedMessages.map((message) => ({ message })), ...queuedEntries];
  const statuses = entries.map(getDeliveryStatus);
  const lastDeliveredIndex = statuses.lastIndexOf('delivered');
  let previousTimeMs = 0;

  return entries.map((entry, index) => {
    const timeMs = Math.max(previousTimeMs, getMessageTime(entry.message));
    const hasSeparator =
      timeMs - previousTimeMs >= SEPARATOR_GAP_MS || getShanghaiDay(timeMs) !== getShanghaiDay(previousTimeMs);
    previousTimeMs = timeMs;
    const status = statuses[index] ?? null;
    return {
      ...entry,
      status: status === 'delivered' && index < lastDeliveredIndex ? null : status,
      separatorAt: hasSeparator ? timeMs : null,
    };
  });
}
