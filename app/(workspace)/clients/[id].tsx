import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddFollowUpButton } from '@/components/client/AddFollowUpButton';
import { ClientDeals } from '@/components/client/ClientDeals';
import { ClientHeaderCard } from '@/components/client/ClientHeaderCard';
import { ClientMenu } from '@/components/client/ClientMenu';
import { ClientNeedsCard } from '@/components/client/ClientNeedsCard';
import { ClientTimeline } from '@/components/client/ClientTimeline';
import { MatchingListingsSection } from '@/components/client/MatchingListingsSection';
import { RefusedPhoneNotice } from '@/components/client/RefusedPhoneNotice';
import { ReadOnlyNotice } from '@/components/store/Ownership';
import { Button } from '@/components/ui/Button';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { isClientActive } from '@/domain/clients/stage';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function ClientScreen(): ReactNode {
  const { t } = useTranslation();
  const resource = useRecord('clients', useLocalSearchParams<{ id: string }>().id);
  const client = resource.data;
  const isOwner = useIsOwner(client);
  if (!client) return <ResourceFallbackScreen title={t('clients.title')} resource={resource} />;

  return (
    <Screen
      title={t('clients.title')}
      actions={isOwner && <ClientMenu client={client} />}
      footer={
        isOwner && (
          <>
            <Button
              icon="handshake"
              variant="secondary"
              label={t('clients.startDeal')}
              onPress={() => router.push(`/deals/new?clientId=${client.id}`)}
            />
            <AddFollowUpButton client={client} />
          </>
        )
      }
    >
      <ScrollBody onRefresh={resource.refresh}>
        <ReadOnlyNotice record={client} />
        <RefusedPhoneNotice client={client} />
        <ClientHeaderCard client={client} />
        <ClientNeedsCard client={client} />
        {isClientActive(client) && <MatchingListingsSection client={client} />}
        <ClientDeals client={client} />
        <ClientTimeline client={client} />
      </ScrollBody>
    </Screen>
  );
}
