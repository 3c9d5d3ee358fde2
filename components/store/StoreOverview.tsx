import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIOD_DAY_COUNTS } from '@/domain/statistics/period';
import type { TotalsPeriod } from '@/domain/stores/contracts';
import { sumTotals } from '@/domain/stores/totals';
import { useProfile } from '@/hooks/useProfile';
import { useStoreMembers } from '@/hooks/useScope';
import { useStoreTotals } from '@/hooks/useStoreResources';

import { Notice } from '../ui/Notice';
import { ResourceFallback } from '../ui/ResourceView';
import { Screen, ScrollBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CardsSkeleton } from '../ui/Skeleton';
import { InviteButton } from './InviteButton';
import { LeadOffersNote } from './LeadOffersNote';
import { LeaveStoreRow } from './LeaveStoreRow';
import { MemberList } from './MemberList';
import { StoreTotalsCard } from './StoreTotalsCard';

/** The Store screen of a member. A manager sees every member's totals, and anyone else their own. */
export function StoreOverview(): ReactNode {
  const { t } = useTranslation();
  const isManager = useProfile().role === 'manager';
  const members = useStoreMembers();
  const [period, setPeriod] = useState<TotalsPeriod>(30);
  const totals = useStoreTotals(period);

  return (
    <Screen
      title={t('store.title')}
      toolbar={
        <SegmentedControl<TotalsPeriod>
          options={[
            ...PERIOD_DAY_COUNTS.map((value) => ({ value, label: t('statistics.days', { dayCount: value }) })),
            { value: 'all', label: t('common.all') },
          ]}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={isManager && <InviteButton />}
    >
      <ScrollBody onRefresh={totals.refresh}>
        <StoreTotalsCard totals={totals.data && sumTotals(Object.values(totals.data))} />
        {isManager && <LeadOffersNote />}
        {!totals.data && (
          <ResourceFallback resource={totals} skeleton={<CardsSkeleton heights={isManager ? [140, 140] : [56]} />} />
        )}
        {totals.data && isManager && <MemberList members={members} totalsByAgentId={totals.data} />}
        {totals.data && !isManager && <Notice tone="info" icon="eye" message={t('store.managerAccess')} />}
        <LeaveStoreRow />
      </ScrollBody>
    </Screen>
  );
}
