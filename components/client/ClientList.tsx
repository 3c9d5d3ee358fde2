import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { useNow } from '@/hooks/useNow';
import type { Resource } from '@/hooks/useRecords';
import { formatNeeds } from '@/lib/format/client';
import { formatTimeAgo } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ColleagueBadge } from '../store/Ownership';
import { DraftBadge } from '../sync/DraftBadge';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ResourceList } from '../ui/ResourceList';
import { NoResults, StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ClientStageBadge } from './ClientStageBadge';
import type { ClientFilter } from './useClientFilter';

function ClientCard({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const needs = formatNeeds(client, language);
  const lastContact = client.lastContactAt
    ? formatTimeAgo(client.lastContactAt, nowMs, language)
    : t('clients.notContacted');

  return (
    <Touchable
      label={client.name}
      accessibilityHint={joinFacts([t(`clients.stages.${client.stage}`), needs, lastContact])}
      onPress={() => router.push(`/clients/${client.id}`)}
    >
      <Card>
        <Row gap="md">
          <Avatar name={client.name} />
          <Column gap="xs" fill>
            <Row gap="sm" justify="space-between">
              <Text variant="bodyStrong" numberOfLines={1}>
                {client.name}
              </Text>
              <ClientStageBadge stage={client.stage} />
            </Row>
            <Text variant="secondary" color="secondary" numberOfLines={2}>
              {needs}
            </Text>
            <Row gap="sm" wrap>
              <Text variant="caption" color="tertiary">
                {joinFacts([client.phoneMasked, lastContact])}
              </Text>
              <ColleagueBadge record={client} />
              <DraftBadge collection="clients" recordId={client.id} />
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

function renderClient({ item }: { item: Client }): ReactElement {
  return <ClientCard client={item} />;
}

export function ClientList({ clients, filter }: { clients: Resource<Client[]>; filter: ClientFilter }): ReactNode {
  const { t } = useTranslation();

  function clearFilter(): void {
    filter.setQuery('');
    filter.setStage(null);
  }

  return (
    <ResourceList
      // A new key resets the scroll position, so that a new order starts at its first row.
      key={`${filter.stage}/${filter.sortOrder}`}
      resource={{ ...clients, data: filter.results }}
      renderItem={renderClient}
      emptyState={
        clients.data.length > 0 ? (
          <NoResults onClear={clearFilter} />
        ) : (
          <StateMessage
            icon="users"
            title={t('clients.empty')}
            message={t('clients.emptyMessage')}
            action={{ icon: 'userPlus', label: t('clients.add'), onPress: () => router.push('/clients/edit') }}
            secondaryAction={{
              label: t('clients.import'),
              onPress: () => router.push('/spreadsheets/import?recordType=clients'),
            }}
          />
        )
      }
    />
  );
}
