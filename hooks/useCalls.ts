import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { listCallsToReturn, type Call, type CallTarget } from '@/domain/calls/call';
import { relayCallContract, type CallNote } from '@/domain/calls/contracts';
import type { Chat } from '@/domain/chats/chat';
import type { Client } from '@/domain/clients/client';
import { AppError } from '@/domain/errors';
import { listingContentSchema, type Listing } from '@/domain/listings/listing';
import { getShanghaiDay, SECOND_MS } from '@/domain/time';

import { useAccount } from './useAccount';
import { useCallable } from './useCallable';
import { useChatClient } from './useChats';
import { useNow } from './useNow';
import { useRecord, useRecords, type Resource } from './useRecords';

export type { CallTarget };

/** The server's time minus the phone's, as measured when the last call was placed. */
const useClockOffsetMs = create<number>(() => 0);

/** Returns a function that asks the relay for a call, and resolves to the call's id. */
export function usePlaceCall(): (target: CallTarget) => Promise<string> {
  const relayCall = useCallable(relayCallContract);
  return async ({ collection, recordId }) => {
    const callId = randomUUID();
    const { serverTimeMs } = await relayCall.mutateAsync({ callId, collection, recordId });
    useClockOffsetMs.setState(serverTimeMs - Date.now());
    return callId;
  };
}

/** Returns a function that places a masked call to a client or a property owner and opens the call screen. */
export function useStartCall(): (target: CallTarget) => Promise<void> {
  const placeCall = usePlaceCall();
  return async (target) => router.push(`/calls/${await placeCall(target)}`);
}

/** Counts the seconds since the server time `startMs`, also on a phone whose clock is off. */
export function useElapsedSeconds(startMs: number): number {
  return Math.max(0, (useNow(SECOND_MS) + useClockOffsetMs() - startMs) / SECOND_MS);
}

/** Returns the agent's calls, newest first. */
export function useCallHistory(): Resource<Call[]> {
  const calls = useRecords('calls');
  return { ...calls, data: [...calls.data].sort((left, right) => right.startedAt - left.startedAt) };
}

export function useCallsToReturn(): Call[] {
  return listCallsToReturn(useRecords('calls').data, useNow());
}

interface CallRecords {
  /** The name of the other party. */
  name: string;
  client: Client | undefined;
  chat: Chat | undefined;
  listing: Listing | undefined;
}

/** Finds the records that a call is about. A caller can have become a client since the call. */
export function useCallRecords({ target, clientId, contactName }: Call): CallRecords {
  const { t } = useTranslation();
  const chat = useRecord('chats', target.collection === 'chats' ? target.recordId : null).data;
  const listing = useRecord('listings', target.collection === 'listings' ? target.recordId : null).data;
  const chatClient = useChatClient(chat?.portalUserRef);
  const client = useRecord('clients', clientId).data ?? chatClient;
  return { name: client?.name ?? (contactName || t('calls.propertyOwner')), client, chat, listing };
}

/** Returns a function that saves a note: as a client's follow-up, or in the private notes of an owner's listing. */
export function useSaveCallNote(call: Call): (values: CallNote) => Promise<void> {
  const { writer } = useAccount();
  const { client, listing } = useCallRecords(call);

  return async ({ note, nextFollowUpAt }) => {
    if (client) {
      await writer.updateRecord('clients', client, { nextFollowUpAt });
      const followUp = { clientId: client.id, type: 'note', at: Date.now(), text: note, durationSec: null } as const;
      if (note) await writer.createRecord('followUps', randomUUID(), followUp);
    } else if (listing && note) {
      const privateNotes = `${listing.privateNotes}\n${getShanghaiDay(call.startedAt)} ${note}`.trim();
      if (!listingContentSchema.shape.privateNotes.safeParse(privateNotes).success) {
        throw new AppError('tooLong', `privateNotes (${privateNotes.length} characters) exceeds its limit`);
      }
      await writer.updateRecord('listings', listing, { privateNotes });
    }
  };
}
