import { useRef, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';
import type { MessageContent } from '@/domain/chats/chat';
import type { ThreadRow } from '@/domain/chats/thread';
import type { Client } from '@/domain/clients/client';
import { useSendMessage } from '@/hooks/useChats';
import { useChatThread, useMarkChatRead } from '@/hooks/useChatThread';
import { useRecord } from '@/hooks/useRecords';
import { playSelectionHaptic } from '@/lib/haptics';

import { ActiveCallBanner } from '../call/ActiveCallBanner';
import { ConnectionBanner } from '../ui/ConnectionBanner';
import { Page } from '../ui/Screen';
import { Composer } from './Composer';
import { SaveClientBanner } from './SaveContact';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';

interface ThreadViewProps {
  chatId: string;
  name: string;
  client: Client | undefined;
}

export function ThreadView({ chatId, name, client }: ThreadViewProps): ReactNode {
  const chat = useRecord('chats', chatId).data;
  const thread = useChatThread(chatId, chat);
  const sendMessage = useSendMessage();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  useMarkChatRead(chat, thread.data);

  async function sendContent(content: MessageContent): Promise<void> {
    await sendMessage(chatId, content, client);
    playSelectionHaptic();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={spacing.sm - bottomPadding} style={styles.fill}>
        <ThreadHeader name={name} chat={chat} client={client} />
        <ConnectionBanner />
        <ActiveCallBanner />
        {!client && <SaveClientBanner chatId={chatId} />}
        <ThreadMessages listRef={listRef} thread={thread} name={name} chat={chat} client={client} />
        <Composer chatId={chatId} clientId={client?.id} bottomPadding={bottomPadding} onSend={sendContent} />
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
