import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import type { Deal } from '@/domain/deals/deal';
import { useListingNames } from '@/hooks/useAgenda';
import { getOwnerScope } from '@/hooks/useClients';
import { useRecords } from '@/hooks/useRecords';
import { formatPrice } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { RowGroup } from '../ui/Card';
import { IconTile, ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

function ClientDealRow({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const listingName = useListingNames(deal, [deal.listingId]);

  return (
    <ListRow
      leading={<IconTile icon="handshake" tone="info" />}
      title={listingName || t('property.untitled')}
      subtitle={formatPrice(deal.price, deal.kind, language)}
      onPress={() => router.push(`/deals/${deal.id}`)}
    />
  );
}

export function ClientDeals({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const deals = useRecords('deals', getOwnerScope(client))
    .data.filter(({ clientId }) => clientId === client.id)
    .sort((left, right) => right.createdAt - left.createdAt);
  if (deals.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('clients.deals')} />
      <RowGroup>
        {deals.map((deal) => (
          <ClientDealRow key={deal.id} deal={deal} />
        ))}
      </RowGroup>
    </>
  );
}
