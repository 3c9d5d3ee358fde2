import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadView } from '@/components/chat/ThreadView';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { getChatId } from '@/domain/chats/chat';
import { useFreshRecord } from '@/hooks/useFreshRecord';
import { goBack } from '@/lib/navigation';

/** Shows the thread with a client. The chat itself is created with the first message. */
export default function ClientThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { clientId = '' } = useLocalSearchParams<{ clientId?: string }>();
  const { data: client, ...resource } = useFreshRecord('clients', clientId);
  if (!client) return <ResourceFallbackScreen title={t('common.tabs.chats')} resource={resource} />;
  if (!client.portalUserRef) {
    return (
      <Screen title={client.name}>
        <StateMessage
          icon="messageCircle"
          tone="neutral"
          title={t('chats.unavailable')}
          message={t('errors.notPortalUser')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }

  const chatId = getChatId(client.agentId, client.portalUserRef);
  return <ThreadView key={chatId} chatId={chatId} name={client.name} client={client} />;
}
