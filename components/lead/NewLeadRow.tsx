import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead } from '@/domain/leads/lead';
import { getRegionName } from '@/domain/regions';
import { useIsOnline } from '@/hooks/useConnection';
import { formatTimeAgo } from '@/lib/format/dates';
import { formatBudget } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { IconTile, ListRow } from '../ui/ListRow';
import { useLeadActions } from './useLeadActions';

export function NewLeadRow({ lead, nowMs }: { lead: Lead; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { claimAndOpen } = useLeadActions(lead);
  const matchCount = lead.matchedListingIds.length;

  return (
    <ListRow
      leading={<IconTile icon="zap" tone="accent" />}
      title={t(`leads.newProspect.${lead.kind}`, { district: getRegionName(lead.intentDistrict, language) })}
      subtitle={joinFacts([
        formatBudget(lead, language),
        matchCount > 0 && t('leads.matchCount', { count: matchCount }),
        formatTimeAgo(lead.pushedAt, nowMs, language),
      ])}
      onPress={() => router.navigate('/clients?tab=leads')}
      control={<Button label={t('leads.claim')} size="small" disabled={!isOnline} onPress={claimAndOpen} />}
    />
  );
}
