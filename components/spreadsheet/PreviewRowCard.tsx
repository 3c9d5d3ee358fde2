import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview, PreviewRow } from '@/domain/spreadsheets/contracts';
import { describeRecord, formatRowReason } from '@/lib/format/spreadsheet';
import { useLanguage } from '@/lib/i18n';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const TONES = { valid: 'success', duplicate: 'warning', rejected: 'error' } as const;

export function PreviewRowCard({ row, columns }: { row: PreviewRow; columns: ImportPreview['columns'] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const description = row.record && describeRecord(row.record, language);
  const reason = formatRowReason(t, row, columns);
  const rowName = t('spreadsheets.row', { rowNumber: row.rowNumber });

  return (
    <Card gap="xs" accessible>
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {description?.name ?? rowName}
          </Text>
        </Column>
        {description && (
          <Text variant="caption" color="tertiary">
            {rowName}
          </Text>
        )}
        <Badge label={t(`spreadsheets.statuses.${row.status}`)} tone={TONES[row.status]} />
      </Row>
      {Boolean(description?.facts) && (
        <Text variant="secondary" color="secondary">
          {description?.facts}
        </Text>
      )}
      {reason !== null && (
        <Text variant="secondary" color={TONES[row.status]}>
          {reason}
        </Text>
      )}
    </Card>
  );
}
