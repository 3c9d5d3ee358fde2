import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Lead } from '@/domain/leads/lead';
import { useAccount } from '@/hooks/useAccount';
import { useStartCall } from '@/hooks/useCalls';
import { useClaimLead } from '@/hooks/useLeads';
import { playSuccessHaptic } from '@/lib/haptics';

import { showToast } from '../ui/Toast';

type LeadActionName = 'claimAndOpen' | 'claimAndCall' | 'claimAndChat' | 'dismissLead' | 'restoreLead';

export function useLeadActions(lead: Lead): Record<LeadActionName, () => Promise<void>> {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const requestClaim = useClaimLead();
  const startCall = useStartCall();

  async function claimLead(): Promise<string> {
    const clientId = await requestClaim(lead);
    playSuccessHaptic();
    return clientId;
  }

  function restoreLead(): Promise<void> {
    return writer.updateRecord('leads', { ...lead, status: 'dismissed' }, { status: 'new' });
  }

  return {
    claimAndOpen: async () => router.push(`/clients/${await claimLead()}`),
    claimAndCall: async () => startCall({ collection: 'clients', recordId: await claimLead() }),
    claimAndChat: async () => router.push(`/chats/open?clientId=${await claimLead()}`),
    async dismissLead() {
      await writer.updateRecord('leads', lead, { status: 'dismissed' });
      showToast(t('leads.dismissed'), { label: t('common.undo'), onPress: restoreLead });
    },
    restoreLead,
  };
}
