import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecipients, searchRecipients, type Recipient } from '@/domain/chats/conversations';
import { useConversations, useSendMessage } from '@/hooks/useChats';
import { useIsOnline } from '@/hooks/useConnection';
import { useRecords } from '@/hooks/useRecords';
import { joinFacts } from '@/lib/format/text';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { NoResults, StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/TextField';
import { showToast } from '../ui/Toast';

const MAX_ROW_COUNT = 40;

function RecipientOptions({ onSelect }: { onSelect: (recipient: Recipient) => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const recipients = listRecipients(useConversations().data, useRecords('clients').data);
  const matches = searchRecipients(recipients, query);
  if (recipients.length === 0) {
    return (
      <StateMessage icon="messageCircle" title={t('chats.noRecipients')} message={t('chats.noRecipientsMessage')} />
    );
  }

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('chats.searchRecipients')} />
      {matches.length === 0 && <NoResults onClear={() => setQuery('')} />}
      <Column>
        {matches.slice(0, MAX_ROW_COUNT).map(({ id, name, client }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} size={40} />}
            title={name}
            subtitle={
              client ? joinFacts([t(`clients.stages.${client.stage}`), client.phoneMasked]) : t('chats.portalUser')
            }
            trailing={<Icon name="send" size={18} color="brand" />}
            onPress={() => onSelect({ id, name, client })}
          />
        ))}
      </Column>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="secondary" color="tertiary" align="center">
          {t('common.searchForMore', { hiddenCount: matches.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}

/** Sends `text` to the person that the agent picks, and closes. */
export function SendToChatSheet({ text, ...sheet }: SheetProps & { text: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage();

  async function sendText({ id, name, client }: Recipient): Promise<void> {
    await sendMessage(id, { type: 'text', text }, client);
    sheet.onClose();
    showToast(t(isOnline ? 'chats.sentTo' : 'chats.queuedFor', { name }), {
      label: t('chats.openChat'),
      onPress: () => router.push(`/chats/${id}`),
    });
  }

  return (
    <Sheet {...sheet} isTall>
      <RecipientOptions onSelect={sendText} />
    </Sheet>
  );
}
