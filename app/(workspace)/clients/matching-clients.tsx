import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientSummaryRow } from '@/components/client/ClientSummaryRow';
import { MatchCard } from '@/components/client/MatchCard';
import { ListingSummaryRow } from '@/components/listing/ListingSummaryRow';
import { ResourceList } from '@/components/ui/ResourceList';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useMatchingClients } from '@/hooks/useClients';
import { useRecord } from '@/hooks/useRecords';

export default function MatchingClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const resource = useRecord('listings', useLocalSearchParams<{ listingId?: string }>().listingId);
  const listing = resource.data;
  const matches = useMatchingClients(listing);
  if (!listing) return <ResourceFallbackScreen title={t('clients.matchingClients')} resource={resource} />;

  return (
    <Screen title={t('clients.matchingClients')}>
      <ResourceList
        resource={matches}
        header={<ListingSummaryRow listing={listing} />}
        renderItem={({ item }) => (
          <MatchCard {...item} listing={listing}>
            <ClientSummaryRow client={item.client} onPress={() => router.push(`/clients/${item.id}`)} />
          </MatchCard>
        )}
        emptyState={
          <StateMessage
            icon="users"
            title={t('clients.noMatchingClients')}
            message={t('clients.matchingCriteria')}
            action={{ icon: 'userPlus', label: t('clients.add'), onPress: () => router.push('/clients/edit') }}
          />
        }
      />
    </Screen>
  );
}
