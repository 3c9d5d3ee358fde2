import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countRowsByStatus, ROW_STATUSES, type RowStatus } from '@/domain/spreadsheets/contracts';
import { useIsOnline } from '@/hooks/useConnection';
import type { ImportFlow, ImportPlan } from '@/hooks/useImport';

import { Button } from '../ui/Button';
import { Chip, ChipScroller } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { ImportSettings } from './ImportSettings';
import { PreviewRowList } from './PreviewRowList';

export function PreviewStep({ plan, flow }: { plan: ImportPlan; flow: ImportFlow }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedStatus, setSelectedStatus] = useState<RowStatus | null>(null);
  const { recordType } = plan.request;
  const { rows, columns } = plan.preview;
  const counts = countRowsByStatus(rows);
  const statusFilter = selectedStatus && counts[selectedStatus] > 0 ? selectedStatus : null;

  return (
    <Screen
      title={t(`spreadsheets.import.${recordType}`)}
      footer={
        <Button
          fill
          label={t(`spreadsheets.start.${recordType}`, { count: counts.valid })}
          disabled={!isOnline || counts.valid === 0}
          isLoading={flow.isPreviewing}
          onPress={flow.startImport}
        />
      }
    >
      <PreviewRowList
        rows={rows.filter(({ status }) => statusFilter === null || status === statusFilter)}
        columns={columns}
        header={
          <>
            <ImportSettings plan={plan} flow={flow} />
            <ChipScroller>
              <Chip
                label={t('common.all')}
                isSelected={statusFilter === null}
                onPress={() => setSelectedStatus(null)}
              />
              {ROW_STATUSES.map((status) => (
                <Chip
                  key={status}
                  label={`${t(`spreadsheets.statuses.${status}`)} ${counts[status]}`}
                  isSelected={statusFilter === status}
                  disabled={counts[status] === 0}
                  onPress={() => setSelectedStatus(status)}
                />
              ))}
            </ChipScroller>
          </>
        }
      />
    </Screen>
  );
}
