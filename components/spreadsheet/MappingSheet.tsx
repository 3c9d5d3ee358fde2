import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getName } from '@/domain/spreadsheets/choices';
import type { ColumnMapping } from '@/domain/spreadsheets/contracts';
import { COLUMNS_BY_RECORD_TYPE } from '@/domain/spreadsheets/formats';
import type { ImportPlan } from '@/hooks/useImport';
import { formatColumnName } from '@/lib/format/spreadsheet';
import { useLanguage } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const NO_FIELD = '';

/** Gives `field` to the column. A field has one column, and a column one field. */
function assignColumn(mapping: ColumnMapping, columnIndex: number, field: string): ColumnMapping {
  const otherColumns = Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== columnIndex));
  return field === NO_FIELD ? otherColumns : { ...otherColumns, [field]: columnIndex };
}

/** Reports the mapping however the sheet is closed, so that a swipe loses no correction. */
export function MappingSheet({
  plan: { request, preview },
  onClose,
}: {
  plan: ImportPlan;
  onClose: (mapping: ColumnMapping) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [mapping, setMapping] = useState(preview.columnMapping);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const fieldOptions = Object.entries(COLUMNS_BY_RECORD_TYPE[request.recordType]).map(([value, { headers }]) => ({
    value,
    label: getName(headers, language).replace(/\s*\(.*/, ''),
  }));
  const options = [{ value: NO_FIELD, label: t('spreadsheets.keepInNotes') }, ...fieldOptions];

  function getField(columnIndex: number): string {
    return Object.keys(mapping).find((field) => mapping[field] === columnIndex) ?? NO_FIELD;
  }

  return (
    <>
      <Sheet isOpen title={t('spreadsheets.columns')} onClose={() => onClose(mapping)}>
        <Text variant="secondary" color="secondary">
          {t('spreadsheets.columnsMessage')}
        </Text>
        <Column>
          {preview.columns.map(({ sample }, index) => (
            <ListRow
              key={index}
              title={formatColumnName(t, preview.columns, index)}
              subtitle={sample}
              control={
                <Chip
                  label={options.find(({ value }) => value === getField(index))?.label ?? ''}
                  isSelected={getField(index) !== NO_FIELD}
                  trailingIcon="chevronDown"
                  onPress={() => setEditedIndex(index)}
                />
              }
            />
          ))}
        </Column>
        <Button label={t('common.done')} onPress={() => onClose(mapping)} />
      </Sheet>
      {editedIndex !== null && (
        <OptionSheet
          isOpen
          title={formatColumnName(t, preview.columns, editedIndex)}
          options={options}
          value={getField(editedIndex)}
          onChange={(field) => setMapping(assignColumn(mapping, editedIndex, field))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
