import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LEAD_TTL_MS, type Lead, type LeadStatus } from '@/domain/leads/lead';
import { useIsOnline } from '@/hooks/useConnection';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

import { Badge } from '../ui/Badge';
import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { LeadHeading } from './LeadHeading';
import { useLeadActions } from './useLeadActions';

interface ClosedLeadCardProps {
  lead: Lead;
  status: Exclude<LeadStatus, 'new'>;
  nowMs: number;
}

function ClosedLeadAction({ lead, status, nowMs }: ClosedLeadCardProps): ReactNode {
  const { t } = useTranslation();
  const client = useRecord('clients', lead.clientId).data;
  const isOwner = useIsOwner(lead);
  const isOnline = useIsOnline();
  const { restoreLead } = useLeadActions(lead);

  if (client)
    return <TextButton label={t('clients.openClient')} onPress={() => router.push(`/clients/${client.id}`)} />;
  const canRestore = isOwner && status === 'dismissed' && nowMs - lead.pushedAt < LEAD_TTL_MS;
  return canRestore && <TextButton label={t('leads.restore')} disabled={!isOnline} onPress={restoreLead} />;
}

export function ClosedLeadCard(props: ClosedLeadCardProps): ReactNode {
  const { t } = useTranslation();
  const { lead, status } = props;
  const outcome = lead.clientId ? 'won' : status;

  return (
    <Card>
      <LeadHeading
        lead={lead}
        isMuted
        badge={<Badge label={t(`leads.outcomes.${outcome}`)} tone={outcome === 'won' ? 'success' : 'neutral'} />}
        action={<ClosedLeadAction {...props} />}
      />
    </Card>
  );
}
