import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { getOwnerScope } from '@/hooks/useClients';
import { useRecords } from '@/hooks/useRecords';

import { DealRow } from '../deal/DealRow';
import { SectionHeader } from '../ui/SectionHeader';

export function ClientDeals({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const deals = useRecords('deals', getOwnerScope(client))
    .data.filter(({ clientId }) => clientId === client.id)
    .sort((left, right) => right.createdAt - left.createdAt);
  if (deals.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('clients.deals')} />
      {deals.map((deal) => (
        <DealRow key={deal.id} deal={deal} />
      ))}
    </>
  );
}
