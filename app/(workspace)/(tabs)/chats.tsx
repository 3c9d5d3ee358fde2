import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveCallBanner } from '@/components/call/ActiveCallBanner';
import { CallHistory } from '@/components/call/CallHistory';
import { ConversationList } from '@/components/chat/ConversationList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SearchField } from '@/components/ui/TextField';
import { useCallsToReturn } from '@/hooks/useCalls';
import { useUnreadChatCount } from '@/hooks/useChats';
import { useProfile } from '@/hooks/useProfile';

export default function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const tab = useLocalSearchParams().tab === 'calls' ? 'calls' : 'messages';
  const { contactVisible } = useProfile();
  const [query, setQuery] = useState('');
  const options = [
    { value: 'messages', label: t('chats.messages'), badgeCount: useUnreadChatCount().data },
    { value: 'calls', label: t('calls.title'), badgeCount: useCallsToReturn().length },
  ];

  return (
    <Screen
      title={t('common.tabs.chats')}
      isTab
      toolbar={
        <>
          <SegmentedControl options={options} value={tab} onChange={(value) => router.setParams({ tab: value })} />
          {tab === 'messages' && (
            <SearchField value={query} onChangeText={setQuery} placeholder={t('chats.searchPlaceholder')} />
          )}
        </>
      }
    >
      <ActiveCallBanner />
      {!contactVisible && (
        <Notice
          isBanner
          tone="info"
          icon="eyeOff"
          message={t('chats.contactOff')}
          action={{ label: t('chats.contactOffAction'), onPress: () => router.push('/profile/card') }}
        />
      )}
      {tab === 'calls' ? <CallHistory /> : <ConversationList query={query} onClearQuery={() => setQuery('')} />}
    </Screen>
  );
}
