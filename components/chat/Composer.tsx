import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/tokens';
import { MAX_MESSAGE_LENGTH, truncateText, type MessageContent } from '@/domain/chats/chat';
import { maskPhonesInText } from '@/domain/phonesInText';
import { useAccount } from '@/hooks/useAccount';
import { useMessageDraft, useQuickReplies } from '@/hooks/useChats';
import { createStyles } from '@/lib/theme';

import { IconButton } from '../ui/Button';
import { Chip, ChipScroller } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { showErrorToast } from '../ui/Toast';
import { AttachButton } from './AttachButton';
import { GrowingInput } from './GrowingInput';

const MAX_CHIP_LENGTH = 32;

interface ComposerProps {
  chatId: string;
  clientId: string | undefined;
  bottomPadding: number;
  onSend: (content: MessageContent) => Promise<void>;
}

function QuickReplyChips({ onSend }: Pick<ComposerProps, 'onSend'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const quickReplies = useQuickReplies();

  return (
    <View style={styles.quickReplies}>
      <ChipScroller>
        {quickReplies.map((text) => (
          <Chip
            key={text}
            label={truncateText(text, MAX_CHIP_LENGTH)}
            onPress={() => onSend({ type: 'text', text }).catch(showErrorToast)}
          />
        ))}
        <Chip label={t('common.edit')} trailingIcon="pencil" onPress={() => router.push('/chats/quick-replies')} />
      </ChipScroller>
    </View>
  );
}

export function Composer({ chatId, clientId, bottomPadding, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { messageDrafts } = useAccount();
  const draft = useMessageDraft(chatId);
  const isTooLong = draft.trim().length > MAX_MESSAGE_LENGTH;

  function setDraft(text: string): void {
    messageDrafts.setText(chatId, text);
  }

  /** Clears the field first, so that the agent can type on. The text returns if it could not be queued. */
  function sendDraft(): void {
    setDraft('');
    onSend({ type: 'text', text: draft }).catch((error: unknown) => {
      setDraft(draft);
      showErrorToast(error);
    });
  }

  return (
    <>
      <QuickReplyChips onSend={onSend} />
      <Column gap="sm" style={[styles.bar, { paddingBottom: bottomPadding }]}>
        {isTooLong && <FieldError message={t('errors.messageTooLong', { maxLength: MAX_MESSAGE_LENGTH })} />}
        {!isTooLong && maskPhonesInText(draft).phones.length > 0 && (
          <Notice icon="shieldCheck" message={t('chats.phoneWillBeMasked')} />
        )}
        <Row gap="sm" align="flex-end">
          <AttachButton clientId={clientId} onSend={onSend} />
          <Row fill style={styles.field}>
            <GrowingInput
              aria-label={t('chats.message')}
              placeholder={t('chats.messagePlaceholder')}
              value={draft}
              onChangeText={setDraft}
            />
          </Row>
          <IconButton
            icon="send"
            variant="primary"
            label={t('chats.send')}
            disabled={draft.trim() === '' || isTooLong}
            onPress={sendDraft}
          />
        </Row>
      </Column>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  quickReplies: { paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: 10 },
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  field: {
    minHeight: sizes.smallButton,
    paddingHorizontal: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.sunken,
  },
}));
