import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientFilterChips } from '@/components/client/ClientFilterChips';
import { ClientList } from '@/components/client/ClientList';
import { useClientFilter } from '@/components/client/useClientFilter';
import { LeadInbox } from '@/components/lead/LeadInbox';
import { ScopeFilter, useHasScopeFilter } from '@/components/store/ScopeFilter';
import { IconButton } from '@/components/ui/Button';
import { ChipScroller } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { SearchToggle } from '@/components/ui/SearchToggle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SearchField } from '@/components/ui/TextField';
import { useNewLeads } from '@/hooks/useLeads';
import { useRecords } from '@/hooks/useRecords';
import { useScope } from '@/hooks/useScope';

export default function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const tab = useLocalSearchParams<{ tab?: string }>().tab === 'clients' ? 'clients' : 'leads';
  const scope = useScope();
  const hasScopeFilter = useHasScopeFilter();
  const newLeadCount = useNewLeads(scope).data.length;
  const clients = useRecords('clients', scope);
  const filter = useClientFilter(clients.data);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isSearching = isSearchOpen && tab === 'clients';
  const clientsLabel = t(scope.kind === 'own' ? 'clients.myClients' : 'clients.allClients');

  function toggleSearch(): void {
    setIsSearchOpen(!isSearching);
    filter.setQuery('');
    router.setParams({ tab: 'clients' });
  }

  return (
    <Screen
      title={t('common.tabs.clients')}
      isTab
      actions={
        <>
          <SearchToggle isSearching={isSearching} onToggle={toggleSearch} />
          <IconButton
            icon="userPlus"
            variant="primary"
            label={t('clients.add')}
            onPress={() => router.push('/clients/edit')}
          />
        </>
      }
      toolbar={
        <>
          {isSearching ? (
            <SearchField
              value={filter.query}
              onChangeText={filter.setQuery}
              placeholder={t('clients.searchPlaceholder')}
              autoFocus
            />
          ) : (
            <SegmentedControl
              options={[
                { value: 'leads', label: t('leads.title'), badgeCount: newLeadCount },
                {
                  value: 'clients',
                  label: clients.data.length > 0 ? `${clientsLabel} ${clients.data.length}` : clientsLabel,
                },
              ]}
              value={tab}
              onChange={(value) => router.setParams({ tab: value })}
            />
          )}
          {(hasScopeFilter || (tab === 'clients' && clients.data.length > 0)) && (
            <ChipScroller>
              <ScopeFilter />
              {tab === 'clients' && <ClientFilterChips filter={filter} />}
            </ChipScroller>
          )}
        </>
      }
    >
      {tab === 'leads' ? <LeadInbox /> : <ClientList clients={clients} filter={filter} />}
    </Screen>
  );
}
