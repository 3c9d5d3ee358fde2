import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadView } from '@/components/chat/ThreadView';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useChatClient } from '@/hooks/useChats';
import { useFreshRecord } from '@/hooks/useFreshRecord';

export default function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: chat, ...resource } = useFreshRecord('chats', id);
  const client = useChatClient(chat?.portalUserRef);
  if (!chat) return <ResourceFallbackScreen title={t('common.tabs.chats')} resource={resource} />;

  return <ThreadView key={id} chatId={id} name={client?.name ?? chat.displayName} client={client} />;
}
