import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { searchClients, sortClients } from '@/domain/clients/search';

import { SearchableRows } from '../ui/SearchableRows';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { ClientSummaryRow } from './ClientSummaryRow';

interface ClientPickerSheetProps extends SheetProps {
  clients: Client[];
  onSelect: (client: Client) => unknown;
}

/** Picks one client and closes. */
export function ClientPickerSheet({ clients, onSelect, ...sheet }: ClientPickerSheetProps): ReactNode {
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
        <SearchableRows
          placeholder={t('clients.searchPlaceholder')}
          searchItems={(query) => sortClients(searchClients(clients, query), 'recentContact')}
          renderRow={(client) => (
            <ClientSummaryRow key={client.id} client={client} onPress={() => selectClient(client)} />
          )}
        />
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
