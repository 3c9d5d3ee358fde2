import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CLIENT_STAGES } from '@/domain/clients/client';
import { CLIENT_SORT_ORDERS } from '@/domain/clients/search';

import { Chip } from '../ui/Chip';
import { FilterMenu } from '../ui/FilterMenu';
import type { ClientFilter } from './useClientFilter';

export function ClientFilterChips({ filter }: { filter: ClientFilter }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FilterMenu
        title={t('clients.sortTitle')}
        defaultLabel={t('clients.sortOrders.recentContact')}
        options={CLIENT_SORT_ORDERS.map((value) => ({ value, label: t(`clients.sortOrders.${value}`) }))}
        value={filter.sortOrder}
        onChange={filter.setSortOrder}
      />
      <Chip
        label={`${t('common.all')} ${filter.totalCount}`}
        isSelected={filter.stage === null}
        onPress={() => filter.setStage(null)}
      />
      {CLIENT_STAGES.map((stage) => (
        <Chip
          key={stage}
          label={`${t(`clients.stages.${stage}`)} ${filter.stageCounts[stage]}`}
          isSelected={filter.stage === stage}
          onPress={() => filter.setStage(filter.stage === stage ? null : stage)}
        />
      ))}
    </>
  );
}
