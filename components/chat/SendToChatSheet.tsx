import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecipients, searchRecipients, type Recipient } from '@/domain/chats/conversations';
import { useConversations, useSendMessage } from '@/hooks/useChats';
import { useIsOnline } from '@/hooks/useConnection';
import { useRecords } from '@/hooks/useRecords';
import { joinFacts } from '@/lib/format/text';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchableRows } from '../ui/SearchableRows';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { showToast } from '../ui/Toast';

function RecipientOptions({ onSelect }: { onSelect: (recipient: Recipient) => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const recipients = listRecipients(useConversations().data, useRecords('clients').data);
  if (recipients.length === 0) {
    return (
      <StateMessage icon="messageCircle" title={t('chats.noRecipients')} message={t('chats.noRecipientsMessage')} />
    );
  }

  return (
    <SearchableRows
      placeholder={t('chats.searchRecipients')}
      searchItems={(query) => searchRecipients(recipients, query)}
      renderRow={({ id, name, client }) => (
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
      )}
    />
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
