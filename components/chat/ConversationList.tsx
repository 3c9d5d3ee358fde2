import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchConversations, type Conversation } from '@/domain/chats/conversations';
import { useConversations } from '@/hooks/useChats';

import { ResourceList } from '../ui/ResourceList';
import { NoResults, StateMessage } from '../ui/StateMessage';
import { ConversationRow } from './ConversationRow';

function renderConversation({ item }: { item: Conversation }): ReactElement {
  return <ConversationRow conversation={item} />;
}

export function ConversationList({ query, onClearQuery }: { query: string; onClearQuery: () => void }): ReactNode {
  const { t } = useTranslation();
  const conversations = useConversations();

  return (
    <ResourceList
      resource={{ ...conversations, data: searchConversations(conversations.data, query) }}
      renderItem={renderConversation}
      emptyState={
        conversations.data.length > 0 ? (
          <NoResults onClear={onClearQuery} />
        ) : (
          <StateMessage
            icon="messageCircle"
            title={t('chats.emptyTitle')}
            message={t('chats.emptyMessage')}
            action={{ label: t('chats.openLeads'), onPress: () => router.navigate('/clients?tab=leads') }}
          />
        )
      }
    />
  );
}
