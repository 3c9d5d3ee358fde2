import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColumnMapping } from '@/domain/spreadsheets/contracts';
import type { ImportFlow, ImportPlan } from '@/hooks/useImport';

import { TextButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile, ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { OptionSheet } from '../ui/OptionSheet';
import { showErrorToast } from '../ui/Toast';
import { MappingSheet } from './MappingSheet';

const PRICE_UNITS = [null, 'wan', 'yuan'] as const;

export function ImportSettings({ plan, flow }: { plan: ImportPlan; flow: ImportFlow }): ReactNode {
  const { t } = useTranslation();
  const { request, preview } = plan;
  const [openSheet, setOpenSheet] = useState<'mapping' | 'priceUnit' | null>(null);
  const mappedCount = Object.keys(preview.columnMapping).length;

  function applyMapping(columnMapping: ColumnMapping): void {
    setOpenSheet(null);
    if (columnMapping !== preview.columnMapping) flow.loadPreview({ ...request, columnMapping }).catch(showErrorToast);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="fileSpreadsheet" tone="success" />}
          title={request.fileName}
          subtitle={t('spreadsheets.rowCount', { count: preview.rows.length })}
          control={
            <TextButton label={t('spreadsheets.changeFile')} disabled={flow.isPreviewing} onPress={flow.resetFlow} />
          }
        />
        <ListRow
          title={t('spreadsheets.columns')}
          value={t('spreadsheets.columnsMatched', { mappedCount, columnCount: preview.columns.length })}
          disabled={flow.isPreviewing}
          onPress={() => setOpenSheet('mapping')}
        />
        <ListRow
          title={t('spreadsheets.priceUnit')}
          value={t(`spreadsheets.priceUnits.${request.priceUnit ?? 'automatic'}`)}
          disabled={flow.isPreviewing}
          onPress={() => setOpenSheet('priceUnit')}
        />
      </RowGroup>
      {mappedCount === 0 && <Notice tone="warning" message={t('spreadsheets.noHeaders')} />}
      {openSheet === 'mapping' && <MappingSheet plan={plan} onClose={applyMapping} />}
      <OptionSheet
        isOpen={openSheet === 'priceUnit'}
        onClose={() => setOpenSheet(null)}
        title={t('spreadsheets.priceUnit')}
        options={PRICE_UNITS.map((value) => ({ value, label: t(`spreadsheets.priceUnits.${value ?? 'automatic'}`) }))}
        value={request.priceUnit ?? null}
        onChange={(priceUnit) => flow.loadPreview({ ...request, priceUnit })}
      />
    </>
  );
}
