import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import { getRegionName } from '@/domain/regions';
import type { ImportPreview, PreviewRow } from '@/domain/spreadsheets/contracts';
import { getColumnLetters } from '@/domain/spreadsheets/workbook';

import { formatLayout, formatListingFacts, formatListingName } from './listing';
import { formatBudget, formatPrice } from './money';
import { joinFacts } from './text';

export function formatColumnName(t: TFunction, columns: ImportPreview['columns'], columnIndex: number): string {
  return columns[columnIndex]?.header || t('spreadsheets.column', { letters: getColumnLetters(columnIndex) });
}

export function formatRowReason(t: TFunction, row: PreviewRow, columns: ImportPreview['columns']): string | null {
  const { reason, firstRowNumber, columnIndex, cellText } = row;
  if (!reason) return null;
  const message = t(`spreadsheets.reasons.${reason}`, { rowNumber: firstRowNumber });
  if (columnIndex === undefined) return message;
  return t('spreadsheets.cellReason', { column: formatColumnName(t, columns, columnIndex), cellText, message });
}

export function describeRecord(
  record: NonNullable<PreviewRow['record']>,
  language: Language,
): { name: string; facts: string } {
  if ('name' in record) {
    const districtNames = record.districts.map((district) => getRegionName(district, language));
    const facts = [
      record.phoneMasked,
      formatBudget(record, language),
      ...districtNames,
      formatLayout(record, language),
    ];
    return { name: record.name, facts: joinFacts(facts) };
  }
  const price = record.price === null ? null : formatPrice(record.price, record.kind, language);
  return {
    name: formatListingName(record, language),
    facts: joinFacts([price, formatListingFacts(record, language), record.phoneMasked]),
  };
}
