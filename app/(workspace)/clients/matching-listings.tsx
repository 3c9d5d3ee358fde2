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
import { useMatchingListings } from '@/hooks/useClients';
import { useRecord } from '@/hooks/useRecords';

export default function MatchingListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const resource = useRecord('clients', useLocalSearchParams<{ clientId?: string }>().clientId);
  const client = resource.data;
  const matches = useMatchingListings(client);
  if (!client) return <ResourceFallbackScreen title={t('clients.matchingListings')} resource={resource} />;

  return (
    <Screen title={t('clients.matchingListings')}>
      <ResourceList
        resource={matches}
        header={<ClientSummaryRow client={client} />}
        renderItem={({ item }) => (
          <MatchCard {...item} client={client}>
            <ListingSummaryRow listing={item.listing} onPress={() => router.push(`/listings/${item.id}`)} />
          </MatchCard>
        )}
        emptyState={
          <StateMessage
            icon="building2"
            title={t('clients.noMatchingListings')}
            message={t('clients.matchingCriteria')}
          />
        }
      />
    </Screen>
  );
}
