import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import type { quickRepliesFormSchema } from '@/domain/chats/forms';
import { translateFieldError } from '@/lib/i18n/errorMessages';
import type * as z from '@/vendor/zod';

import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Row } from '../ui/Layout';
import { GrowingInput } from './GrowingInput';

interface QuickReplyFieldProps {
  control: Control<z.input<typeof quickRepliesFormSchema>, unknown, z.output<typeof quickRepliesFormSchema>>;
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function QuickReplyField({ control, index, onMoveUp, onRemove }: QuickReplyFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `replies.${index}.text` });
  const position = index + 1;

  return (
    <Card gap="none" hasError={fieldState.invalid} style={styles.card}>
      <Row gap="md">
        <GrowingInput
          ref={ref}
          aria-label={t('chats.quickReplies.label', { position })}
          value={value}
          onChangeText={onChange}
        />
        <IconButton
          icon="arrowUp"
          size={sizes.chip}
          label={t('chats.quickReplies.moveUp', { position })}
          disabled={index === 0}
          onPress={onMoveUp}
        />
        <IconButton
          icon="trash2"
          size={sizes.chip}
          label={t('chats.quickReplies.remove', { position })}
          onPress={onRemove}
        />
      </Row>
      <FieldError message={translateFieldError(t, fieldState.error)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
