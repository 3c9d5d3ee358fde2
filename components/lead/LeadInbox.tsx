import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLeadStatus, type Lead } from '@/domain/leads/lead';
import { useInboxLeads, useNewLeads } from '@/hooks/useLeads';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useOfferPushPermission } from '@/hooks/usePushNotifications';
import { useScope } from '@/hooks/useScope';

import { Notice } from '../ui/Notice';
import { ResourceList } from '../ui/ResourceList';
import { CardsSkeleton } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';
import { showErrorToast } from '../ui/Toast';
import { ClosedLeadCard } from './ClosedLeadCard';
import { NewLeadCard } from './NewLeadCard';

function InboxCard({ lead }: { lead: Lead }): ReactNode {
  const nowMs = useNow();
  const status = getLeadStatus(lead, nowMs);
  if (status !== 'new') return <ClosedLeadCard lead={lead} status={status} nowMs={nowMs} />;
  // The key stops a recycled row from keeping another lead's pending claim.
  return <NewLeadCard key={lead.id} lead={lead} nowMs={nowMs} />;
}

function renderLead({ item }: { item: Lead }): ReactElement {
  return <InboxCard lead={item} />;
}

export function LeadInbox(): ReactNode {
  const { t } = useTranslation();
  const leads = useInboxLeads(useScope());
  const { contactVisible } = useProfile();
  const isVisible = useIsFocused() && leads.status === 'ready';
  const hasNewLead = useNewLeads().data.length > 0;
  const offerPushPermission = useOfferPushPermission();
  // Decided only on becoming visible, so that the sheet covers neither a new lead nor the chat that a claim opens.
  const offerPermissionIfIdle = useEffectEvent(() => {
    if (!hasNewLead) offerPushPermission().catch(showErrorToast);
  });

  useEffect(() => {
    if (isVisible) offerPermissionIfIdle();
  }, [isVisible]);

  return (
    <ResourceList
      resource={leads}
      renderItem={renderLead}
      skeleton={<CardsSkeleton heights={[260, 210]} />}
      header={
        !contactVisible && (
          <Notice
            tone="warning"
            icon="eyeOff"
            message={t('leads.contactOff')}
            action={{ label: t('leads.openCard'), onPress: () => router.push('/profile/card') }}
          />
        )
      }
      emptyState={
        <StateMessage
          icon="zap"
          tone="accent"
          title={t('leads.empty')}
          message={t('leads.emptyMessage')}
          action={{ icon: 'plus', label: t('leads.publishListing'), onPress: () => router.push('/listings/edit') }}
        />
      }
    />
  );
}
