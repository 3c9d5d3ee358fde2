import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RECORD_TYPES } from '@/domain/spreadsheets/contracts';
import { useExports } from '@/hooks/useExports';

const TILES = {
  clients: { icon: 'users', tone: 'accent' },
  listings: { icon: 'building2', tone: 'brand' },
  deals: { icon: 'handshake', tone: 'success' },
  charges: { icon: 'receipt', tone: 'info' },
} as const;

export default function SpreadsheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const recordExports = useExports();

  return (
    <Screen title={t('spreadsheets.title')}>
      <ScrollBody>
        <SectionHeader title={t('spreadsheets.importSection')} />
        <RowGroup>
          {RECORD_TYPES.map((recordType) => (
            <ListRow
              key={recordType}
              leading={<IconTile {...TILES[recordType]} />}
              title={t(`spreadsheets.import.${recordType}`)}
              subtitle={t(`spreadsheets.importMessage.${recordType}`)}
              onPress={() => router.push({ pathname: '/spreadsheets/import', params: { recordType } })}
            />
          ))}
        </RowGroup>
        <SectionHeader title={t('spreadsheets.exportSection')} />
        <RowGroup>
          {recordExports.map(({ name, rowCount, isAvailable, shareExport }) => (
            <ListRow
              key={name}
              leading={<IconTile {...TILES[name]} />}
              title={t(`spreadsheets.export.${name}`)}
              value={rowCount === undefined ? undefined : t('spreadsheets.rowCount', { count: rowCount })}
              trailing={<Icon name="share2" size={18} color="tertiary" />}
              disabled={!isAvailable}
              onPress={shareExport}
            />
          ))}
        </RowGroup>
        <Notice icon="shieldCheck" message={t('spreadsheets.exportMessage')} />
      </ScrollBody>
    </Screen>
  );
}
