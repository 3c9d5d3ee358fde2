import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countRowsByStatus } from '@/domain/spreadsheets/contracts';
import { useImportedCount, type ImportFlow, type ImportPlan } from '@/hooks/useImport';
import { formatNumber } from '@/lib/format/money';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { IconTile } from '../ui/ListRow';
import { ProgressBar } from '../ui/Progress';
import { RequestError } from '../ui/RequestError';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';
import { PreviewRowList } from './PreviewRowList';

const LIST_HREFS = { clients: '/clients?tab=clients', listings: '/listings' } as const;
const TILES = {
  pending: { icon: 'cloudUpload', tone: 'brand' },
  error: { icon: 'cloudAlert', tone: 'warning' },
  success: { icon: 'circleCheck', tone: 'success' },
} as const;

interface ResultStepProps {
  plan: ImportPlan;
  flow: ImportFlow;
  status: keyof typeof TILES;
}

export function ResultStep({ plan, flow, status }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { recordType } = plan.request;
  const { rows, columns } = plan.preview;
  const counts = countRowsByStatus(rows);
  const arrivedCount = useImportedCount(plan);
  const isDone = status === 'success';
  const importedCount = isDone ? counts.valid : arrivedCount;

  const summary = (
    <>
      <Card gap="lg">
        <Column gap="sm" align="center">
          <IconTile {...TILES[status]} size={56} />
          <Text variant="section" role="heading">
            {t(`spreadsheets.result.${status}`)}
          </Text>
          <Text variant="secondary" color="secondary" align="center">
            {t(`spreadsheets.resultMessage.${isDone ? recordType : status}`)}
          </Text>
        </Column>
        {!isDone && <ProgressBar progress={importedCount / counts.valid} />}
        <StatRow
          stats={[
            { label: t('spreadsheets.imported'), value: formatNumber(importedCount) },
            { label: t('spreadsheets.statuses.duplicate'), value: formatNumber(counts.duplicate) },
            { label: t('spreadsheets.statuses.rejected'), value: formatNumber(counts.rejected) },
          ]}
        />
        <RequestError error={flow.error} onRetry={flow.startImport} />
      </Card>
      {isDone && counts.rejected > 0 && <SectionHeader title={t('spreadsheets.fixRows')} />}
    </>
  );

  return (
    <Screen
      title={t(`spreadsheets.import.${recordType}`)}
      footer={
        status !== 'pending' && (
          <>
            <Button variant="secondary" label={t('spreadsheets.importMore')} onPress={flow.resetFlow} />
            <Button
              fill
              label={t(`spreadsheets.view.${recordType}`)}
              onPress={() => router.dismissTo(LIST_HREFS[recordType])}
            />
          </>
        )
      }
    >
      <PreviewRowList
        rows={rows.filter((row) => isDone && row.status === 'rejected')}
        columns={columns}
        header={summary}
      />
    </Screen>
  );
}
