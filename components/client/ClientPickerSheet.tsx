import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { searchClients, sortClients } from '@/domain/clients/search';

import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { NoResults, StateMessage } from '../ui/StateMessage';
import { SearchField } from '../ui/TextField';
import { ClientSummaryRow } from './ClientSummaryRow';

const MAX_ROW_COUNT = 40;

interface ClientOptionsProps {
  clients: Client[];
  onSelect: (client: Client) => unknown;
}

function ClientOptions({ clients, onSelect }: ClientOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = sortClients(searchClients(clients, query), 'recentContact');
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('clients.searchPlaceholder')} />
      {matches.length === 0 && <NoResults onClear={() => setQuery('')} />}
      <Column>
        {matches.slice(0, MAX_ROW_COUNT).map((client) => (
          <ClientSummaryRow key={client.id} client={client} onPress={() => onSelect(client)} />
        ))}
      </Column>
      {hiddenCount > 0 && <Notice tone="neutral" icon="search" message={t('common.searchForMore', { hiddenCount })} />}
    </>
  );
}

/** Picks one client and closes. */
export function ClientPickerSheet({ clients, onSelect, ...sheet }: SheetProps & ClientOptionsProps): ReactNode {
  const { t } = useTranslation();

  function selectClient(client: Client): unknown {
    sheet.onClose();
    return onSelect(client);
  }

  function openEditor(): void {
    sheet.onClose();
    router.push('/clients/edit');
  }

  return (
    <Sheet {...sheet} isTall>
      {clients.length > 0 ? (
        <ClientOptions clients={clients} onSelect={selectClient} />
      ) : (
        <StateMessage
          icon="users"
          title={t('clients.empty')}
          message={t('clients.emptyMessage')}
          action={{ label: t('clients.add'), onPress: openEditor }}
        />
      )}
    </Sheet>
  );
}
