import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordType } from '@/domain/spreadsheets/contracts';
import { TEMPLATE_HEADERS } from '@/domain/spreadsheets/template';
import { useIsOnline } from '@/hooks/useConnection';
import type { ImportFlow } from '@/hooks/useImport';
import { useShareWorkbook } from '@/hooks/useShareWorkbook';
import { useLanguage } from '@/lib/i18n';
import { translateError } from '@/lib/i18n/errorMessages';
import { useServices } from '@/lib/services/context';
import { encodePastedRows, pickSpreadsheet, type ImportSource } from '@/lib/spreadsheets/importSources';

import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { Column } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen, ScrollBody } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function SourceStep({ recordType, flow }: { recordType: RecordType; flow: ImportFlow }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { deviceFiles } = useServices();
  const isOnline = useIsOnline();
  const shareWorkbook = useShareWorkbook();
  const [pastedText, setPastedText] = useState('');
  const [error, setError] = useState<unknown>(null);

  function previewSource(readSource: () => Promise<ImportSource | null>): Promise<unknown> {
    setError(null);
    return readSource()
      .then((source) => source && flow.loadPreview({ ...source, recordType }))
      .catch(setError);
  }

  const pasteButton = (
    <Button
      fill
      label={t('spreadsheets.previewPasted')}
      disabled={!isOnline}
      onPress={() => previewSource(async () => encodePastedRows(t('spreadsheets.pastedRows'), pastedText))}
    />
  );

  return (
    <Screen title={t(`spreadsheets.import.${recordType}`)} footer={pastedText.trim() !== '' && pasteButton}>
      {error !== null && <Notice isBanner tone="error" icon="circleAlert" message={translateError(t, error)} />}
      <ScrollBody>
        <Card gap="lg">
          <Column gap="sm" align="center">
            <IconTile icon="fileSpreadsheet" tone="success" size={56} />
            <Text variant="section" align="center">
              {t('spreadsheets.sourceTitle')}
            </Text>
            <Text variant="secondary" color="secondary" align="center">
              {t('spreadsheets.sourceMessage')}
            </Text>
          </Column>
          <Button
            icon="upload"
            label={t('spreadsheets.chooseFile')}
            disabled={!isOnline}
            onPress={() => previewSource(() => pickSpreadsheet(deviceFiles))}
          />
          <Text variant="caption" color="tertiary" align="center">
            {t('spreadsheets.limits')}
          </Text>
        </Card>
        <RowGroup>
          <ListRow
            icon="download"
            title={t('spreadsheets.template')}
            subtitle={t('spreadsheets.templateMessage')}
            onPress={() =>
              shareWorkbook(t(`spreadsheets.templateFile.${recordType}`), [TEMPLATE_HEADERS[recordType][language]])
            }
          />
        </RowGroup>
        <Card>
          <TextField
            label={t('spreadsheets.paste')}
            placeholder={t('spreadsheets.pasteHint')}
            value={pastedText}
            onChangeText={setPastedText}
            multiline
            autoCorrect={false}
            autoCapitalize="none"
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
