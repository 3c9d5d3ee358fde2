import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '@/constants/tokens';
import type { FieldValues } from '@/domain/record';
import { listPrimaryFields } from '@/domain/sync/conflicts';
import { listStrings, type PendingMutation } from '@/domain/sync/mutation';
import { useAccount } from '@/hooks/useAccount';
import { formatDraftValue, formatFieldLabel } from '@/lib/format/drafts';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { Column, Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DiscardDraftButton } from './DraftActions';

const SIDES = ['phone', 'server'] as const;
/** The field that holds the pictures of a media field. */
const PICTURE_FIELDS: Record<string, string> = {
  photoUrls: 'thumbnailUrls',
  photoUrl: 'photoUrl',
  floorPlanUrl: 'floorPlanUrl',
  videoUrl: 'videoCoverUrl',
};

type Side = (typeof SIDES)[number];

interface ChoiceProps {
  side: Side;
  value: string;
  pictureUris: string[];
  isSelected: boolean;
  onPress: () => void;
}

function Choice({ side, value, pictureUris, isSelected, onPress }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideLabel = t(`sync.conflict.${side}`);
  return (
    <Touchable
      role="radio"
      label={`${sideLabel}: ${value}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <CheckMark isChecked={isSelected} />
      <Column gap="xxs" fill>
        <Text variant="caption" color="secondary">
          {sideLabel}
        </Text>
        <Text>{value}</Text>
        <Row gap="xs" wrap>
          {pictureUris.map((uri) => (
            <Photo key={uri} uri={uri} style={styles.picture} />
          ))}
        </Row>
      </Column>
    </Touchable>
  );
}

interface ConflictChoicesProps {
  mutation: PendingMutation;
  record: FieldValues;
  serverValues: FieldValues;
}

/** Asks which value to keep for each field that changed on both sides. */
export function ConflictChoices({ mutation, record, serverValues }: ConflictChoicesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { queue } = useAccount();
  const [sideByField, setSideByField] = useState<Record<string, Side>>({});
  const fields = listPrimaryFields(serverValues);
  const keptFields = fields.filter((field) => sideByField[field] !== 'server');
  const recordBySide = { phone: record, server: { ...record, ...serverValues } };

  return (
    <>
      {fields.map((field) => (
        <Column key={field} gap="sm" role="radiogroup">
          <Text variant="secondaryStrong">
            {t('sync.conflict.question', {
              field: formatFieldLabel(mutation.collection, field, language) ?? t('sync.otherField'),
            })}
          </Text>
          {SIDES.map((side) => (
            <Choice
              key={side}
              side={side}
              value={formatDraftValue(mutation.collection, recordBySide[side], field, language) ?? t('sync.emptyValue')}
              pictureUris={listStrings(recordBySide[side][PICTURE_FIELDS[field] ?? ''])}
              isSelected={side === (sideByField[field] ?? 'phone')}
              onPress={() => setSideByField({ ...sideByField, [field]: side })}
            />
          ))}
        </Column>
      ))}
      <Row gap="sm">
        <DiscardDraftButton mutation={mutation} />
        <Button
          size="small"
          fill
          label={t('sync.conflict.confirm')}
          onPress={() => queue.resolveConflict(mutation.mutationId, keptFields)}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  picture: { width: 40, height: 40 },
}));
