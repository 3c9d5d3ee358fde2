import { getLeadStatus, type Lead } from '@/domain/leads/lead';

import { useNow } from './useNow';
import { useRecords, type Resource } from './useRecords';

/** Returns the agent's leads that can still be claimed, newest first. */
export function useNewLeads(): Resource<Lead[]> {
  const leads = useRecords('leads');
  const nowMs = useNow();
  const newLeads = leads.data.filter((lead) => getLeadStatus(lead, nowMs) === 'new');
  return { ...leads, data: newLeads.sort((left, right) => right.pushedAt - left.pushedAt) };
}
