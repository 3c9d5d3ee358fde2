import { randomUUID } from 'expo-crypto';

import { getChatId } from '@/domain/chats/chat';
import { EMPTY_CLIENT_CONTENT, type Client, type ClientContent, type FollowUp } from '@/domain/clients/client';
import { deleteClientContract } from '@/domain/clients/contracts';
import {
  listMatchingClients,
  listMatchingListings,
  type ClientMatch,
  type ListingMatch,
} from '@/domain/clients/matching';
import { findClientByPhoneContract } from '@/domain/contacts/contracts';
import { getErrorCode } from '@/domain/errors';
import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { SECOND_MS } from '@/domain/time';
import { OWN_SCOPE, type Scope } from '@/lib/sync/storeMembers';

import { useAccount } from './useAccount';
import { useCallable } from './useCallable';
import { useIsOnline } from './useConnection';
import { useRecords, type Resource } from './useRecords';

const PHONE_CHECK_TIMEOUT_MS = 8 * SECOND_MS;

interface PhoneCheck {
  isInvalid: boolean;
  /** The client who already has the number. */
  clientId: string | null;
}

export function getOwnerScope(record: { agentId: string } | undefined): Scope {
  return record ? { kind: 'agent', agentId: record.agentId } : OWN_SCOPE;
}

export function useMatchingListings(client: Client | undefined): Resource<ListingMatch[]> {
  const listings = useRecords('listings', getOwnerScope(client));
  return { ...listings, data: client ? listMatchingListings(client, listings.data) : [] };
}

/** Matches the agent's own clients, also against a colleague's listing. */
export function useMatchingClients(listing: Listing | undefined): Resource<ClientMatch[]> {
  const clients = useRecords('clients');
  return { ...clients, data: listing && !isListingClosed(listing) ? listMatchingClients(listing, clients.data) : [] };
}

/** Without an answer the number passes, because the server checks it again when the queued edit arrives. */
export function useCheckPhone(): (phone: string) => Promise<PhoneCheck> {
  const isOnline = useIsOnline();
  const { mutateAsync: findClientByPhone } = useCallable(findClientByPhoneContract, PHONE_CHECK_TIMEOUT_MS);

  return async (phone) => {
    if (!phone || !isOnline) return { isInvalid: false, clientId: null };
    return findClientByPhone({ phone }).then(
      ({ clientId }) => ({ isInvalid: false, clientId }),
      (error) => ({ isInvalid: getErrorCode(error) === 'invalidPhone', clientId: null }),
    );
  };
}

/**
 * Returns a function that updates `baseClient`, or creates a client without one, and resolves to its id.
 * A null `phone` keeps the stored number, and an empty one removes it.
 */
export function useSaveClient(
  baseClient: Client | undefined,
): (values: Partial<ClientContent>, phone: string | null) => Promise<string> {
  const { writer } = useAccount();

  return async (values, phone) => {
    const clientId = baseClient?.id ?? randomUUID();
    if (baseClient) {
      await writer.updateRecord('clients', baseClient, values);
    } else {
      const content = { ...EMPTY_CLIENT_CONTENT, ...values };
      await writer.createRecord('clients', clientId, { ...content, source: 'manual', createdAt: Date.now() });
    }
    if (phone !== null) await writer.setContactPhone('clients', clientId, phone);
    return clientId;
  };
}

export function useDeleteClient(): (client: Client) => Promise<void> {
  const { writer, messageDrafts } = useAccount();
  return async ({ id: clientId, agentId, portalUserRef }) => {
    const effect = { collection: 'clients', recordId: clientId, operation: 'delete' } as const;
    await writer.queueCall(deleteClientContract, { clientId }, effect);
    if (portalUserRef) messageDrafts.setText(getChatId(agentId, portalUserRef), '');
  };
}

/** `at` defaults to the current time. */
export function useAddFollowUp(): (
  followUp: Pick<FollowUp, 'clientId' | 'type' | 'text'> & { at?: number },
) => Promise<void> {
  const { writer } = useAccount();
  return ({ clientId, type, text, at }) =>
    writer.createRecord('followUps', randomUUID(), { clientId, type, text, at: at ?? Date.now(), durationSec: null });
}
