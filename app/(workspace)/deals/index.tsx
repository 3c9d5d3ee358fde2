import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DealRow } from '@/components/deal/DealRow';
import { PipelineSummary } from '@/components/deal/PipelineSummary';
import { ScopeFilter } from '@/components/store/ScopeFilter';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Deal } from '@/domain/deals/deal';
import { filterDeals, PIPELINE_FILTERS, sortDeals, type PipelineFilter } from '@/domain/deals/pipeline';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useScope } from '@/hooks/useScope';

function renderDealRow({ item }: { item: Deal }): ReactElement {
  return <DealRow deal={item} />;
}

function openNewDeal(): void {
  router.push('/deals/new');
}

export default function DealsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const deals = useRecords('deals', useScope());
  const [filter, setFilter] = useState<PipelineFilter>('open');
  const visibleDeals = sortDeals(filterDeals(deals.data, filter), today);
  const hasTotals = visibleDeals.length > 0 && filter !== 'cancelled';
  const emptyKey = deals.data.length === 0 ? 'empty' : 'emptyFilter';

  function formatFilterLabel(value: PipelineFilter): string {
    const name = t(`deals.stages.${value}`);
    return deals.status === 'ready' && deals.data.length > 0
      ? `${name} ${filterDeals(deals.data, value).length}`
      : name;
  }

  return (
    <Screen
      title={t('deals.title')}
      actions={<IconButton icon="plus" variant="plain" label={t('deals.new.title')} onPress={openNewDeal} />}
      toolbar={
        <ChipScroller>
          <ScopeFilter />
          {PIPELINE_FILTERS.map((value) => (
            <Chip
              key={value}
              label={formatFilterLabel(value)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipScroller>
      }
    >
      <ResourceList
        key={filter}
        resource={{ ...deals, data: visibleDeals }}
        renderItem={renderDealRow}
        header={hasTotals && <PipelineSummary deals={visibleDeals} isEarned={filter === 'done'} />}
        skeleton={<ListSkeleton picture={{ width: 88, height: 72 }} />}
        emptyState={
          <StateMessage
            icon="handshake"
            title={t(`deals.${emptyKey}.title`)}
            message={t(`deals.${emptyKey}.message`)}
            action={{ label: t('deals.startDeal'), icon: 'plus', onPress: openNewDeal }}
          />
        }
      />
    </Screen>
  );
}
