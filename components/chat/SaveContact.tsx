import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '@/domain/chats/chat';
import { saveChatAsClientContract, saveChatPhoneContract } from '@/domain/chats/contracts';
import type { Client } from '@/domain/clients/client';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useRecords } from '@/hooks/useRecords';
import { playSuccessHaptic } from '@/lib/haptics';

import { TextButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';

export function useSaveChatAsClient(): (chatId: string) => Promise<void> {
  const { t } = useTranslation();
  const request = useCallable(saveChatAsClientContract);
  return async (chatId) => {
    const { clientId } = await request.mutateAsync({ chatId });
    playSuccessHaptic();
    showToast(t('chats.savedAsClient'), {
      label: t('chats.addNeeds'),
      onPress: () => router.push(`/clients/edit?id=${clientId}`),
    });
  };
}

export function SaveClientBanner({ chatId }: { chatId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const saveChatAsClient = useSaveChatAsClient();
  if (useRecords('clients').status !== 'ready') return null;

  return (
    <Notice
      isBanner
      icon="idCard"
      message={t('chats.fromCard')}
      action={{ label: t('chats.saveAsClient'), disabled: !isOnline, onPress: () => saveChatAsClient(chatId) }}
    />
  );
}

/** Offers to make the number that the buyer wrote the client's number. */
export function SavePhoneButton({ chat, client }: { chat: Chat; client: Client }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const request = useCallable(saveChatPhoneContract);

  async function savePhone(): Promise<void> {
    const isConfirmed =
      !client.phoneMasked ||
      (await confirmAction({
        title: t('chats.replacePhone'),
        message: t('chats.replacePhoneMessage', { newPhone: chat.phoneMasked, oldPhone: client.phoneMasked }),
        confirmLabel: t('chats.replace'),
      }));
    if (!isConfirmed) return;
    await request.mutateAsync({ chatId: chat.id });
    showToast(t('chats.phoneSaved'));
  }

  return <TextButton label={t('chats.savePhone')} disabled={!isOnline} onPress={savePhone} />;
}
