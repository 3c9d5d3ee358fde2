import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canAddQuickReply } from '@/domain/chats/forms';
import { useQuickReplies } from '@/hooks/useChats';
import { useSaveProfile } from '@/hooks/useProfile';

import { copyText } from '../ui/copyText';
import { ActionSheet } from '../ui/OptionSheet';
import { showToast } from '../ui/Toast';

/** The actions on a text message. It is open while `text` is set. */
export function MessageMenu({ text, onClose }: { text: string | null; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const quickReplies = useQuickReplies();
  const saveProfile = useSaveProfile();
  const selectedText = text ?? '';

  async function addQuickReply(): Promise<void> {
    await saveProfile({ quickReplies: [...quickReplies, selectedText] });
    showToast(t('common.saved'));
  }

  return (
    <ActionSheet
      isOpen={text !== null}
      onClose={onClose}
      title={t('chats.message')}
      actions={[
        { label: t('common.copy'), icon: 'copy', onPress: () => copyText(selectedText) },
        canAddQuickReply(quickReplies, selectedText) && {
          label: t('chats.quickReplies.saveMessage'),
          icon: 'zap',
          onPress: addQuickReply,
        },
      ]}
    />
  );
}
