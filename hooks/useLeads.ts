import type { Client } from '@/domain/clients/client';
import { claimLeadContract } from '@/domain/leads/contracts';
import { getLeadStatus, listInboxLeads, type Lead } from '@/domain/leads/lead';
import { fetchDocument } from '@/lib/api/mutations';
import { useServices } from '@/lib/services/context';
import type { Scope } from '@/lib/sync/storeMembers';

import { useAccount } from './useAccount';
import { useCallable } from './useCallable';
import { useNow } from './useNow';
import { useRecords, type Resource } from './useRecords';

/** Returns the leads that can still be claimed, newest first. */
export function useNewLeads(scope?: Scope): Resource<Lead[]> {
  const leads = useRecords('leads', scope);
  const nowMs = useNow();
  const newLeads = leads.data.filter((lead) => getLeadStatus(lead, nowMs) === 'new');
  return { ...leads, data: newLeads.sort((left, right) => right.pushedAt - left.pushedAt) };
}

export function useInboxLeads(scope: Scope): Resource<Lead[]> {
  const leads = useRecords('leads', scope);
  const nowMs = useNow();
  return { ...leads, data: listInboxLeads(leads.data, nowMs) };
}

/** Returns a function that claims a lead and resolves to the id of its client. */
export function useClaimLead(): (lead: Lead) => Promise<string> {
  const { firebase } = useServices();
  const clientMirror = useAccount().mirrors.getMirror('clients');
  const { mutateAsync: claimLead } = useCallable(claimLeadContract);

  return async (lead) => {
    const { clientId } = await claimLead({ leadId: lead.id });
    // The next screen needs the client before the listener may have delivered it. A failed read only delays that.
    const client = await fetchDocument<Client>(firebase, `clients/${clientId}`).catch(() => undefined);
    if (client) await clientMirror.putRecord(client);
    return clientId;
  };
}
