import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BROWSING_EVENT_TYPES, LEAD_TTL_MS, type Lead } from '@/domain/leads/lead';
import { getRegionName } from '@/domain/regions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useIsOnline } from '@/hooks/useConnection';
import { useListingsByIds } from '@/hooks/useListingsByIds';
import { useIsOwner } from '@/hooks/useScope';
import { formatTimeAgo } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { LeadHeading } from './LeadHeading';
import { MatchedListings } from './MatchedListings';
import { useLeadActions } from './useLeadActions';

/** Shows the age on the first day, and the time left after it. */
function LeadTimeBadge({ pushedAt, nowMs }: { pushedAt: number; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (nowMs - pushedAt < DAY_MS)
    return <Badge tone="accent" icon="zap" label={formatTimeAgo(pushedAt, nowMs, language)} />;

  const remainingMs = pushedAt + LEAD_TTL_MS - nowMs;
  const label =
    remainingMs < HOUR_MS
      ? t('leads.minutesLeft', { minutes: Math.ceil(remainingMs / MINUTE_MS) })
      : t('leads.hoursLeft', { hours: Math.floor(remainingMs / HOUR_MS) });
  return <Badge tone="warning" icon="clock" label={label} />;
}

function LeadFact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={14} color="tertiary" />
      <Text variant="secondary" color="tertiary">
        {text}
      </Text>
    </Row>
  );
}

function LeadButtons({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const { claimAndOpen, claimAndCall, claimAndChat, dismissLead } = useLeadActions(lead);
  const disabled = !useIsOnline();
  const contactButton = { shape: 'square', variant: 'tinted', disabled } as const;

  return (
    <Row gap="sm">
      <IconButton icon="x" shape="square" label={t('leads.dismiss')} disabled={disabled} onPress={dismissLead} />
      {lead.hasPhone !== false && (
        <IconButton {...contactButton} icon="phone" label={t('leads.claimAndCall')} onPress={claimAndCall} />
      )}
      <IconButton {...contactButton} icon="messageCircle" label={t('leads.claimAndChat')} onPress={claimAndChat} />
      <Button label={t('leads.claim')} size="small" fill disabled={disabled} onPress={claimAndOpen} />
    </Row>
  );
}

export function NewLeadCard({ lead, nowMs }: { lead: Lead; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwner = useIsOwner(lead);
  const matchedListings = useListingsByIds(lead.matchedListingIds, lead).filter(({ status }) => status === 'published');
  const activity = joinFacts(
    BROWSING_EVENT_TYPES.map((type) => {
      const count = lead.eventCounts?.[type] ?? 0;
      return count > 0 && t(`leads.events.${type}`, { count });
    }),
  );
  const reason =
    lead.matchedListingIds.length > 0
      ? t('leads.matchedByListings', { count: lead.matchedListingIds.length })
      : t('leads.matchedByDistrict', { district: getRegionName(lead.intentDistrict, language) });

  return (
    <Card>
      <LeadHeading lead={lead} badge={<LeadTimeBadge pushedAt={lead.pushedAt} nowMs={nowMs} />} />
      <Column gap="xs">
        {activity !== '' && <LeadFact icon="eye" text={activity} />}
        <LeadFact icon="target" text={reason} />
      </Column>
      {matchedListings.length > 0 && <MatchedListings listings={matchedListings} />}
      {isOwner && <LeadButtons lead={lead} />}
    </Card>
  );
}
