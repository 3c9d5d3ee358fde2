import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isDealOpen, type Deal } from '@/domain/deals/deal';
import { useDealWriter } from '@/hooks/useDeals';
import { formatAmount } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { RowGroup } from '../ui/Card';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { useDealParties } from './useDealParties';

export function DealDetails({ deal, isEditable }: { deal: Deal; isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { client, clientName } = useDealParties(deal);
  const { setCommissionReceived } = useDealWriter(deal);
  const isSale = deal.kind === 'sale';
  const editAction = { label: t('common.edit'), onPress: () => router.push(`/deals/edit?id=${deal.id}`) };

  return (
    <>
      <SectionHeader title={t('deals.details')} action={isEditable && isDealOpen(deal) ? editAction : undefined} />
      <RowGroup>
        <ListRow
          icon="user"
          title={t('deals.fields.clientId')}
          value={clientName}
          onPress={client && (() => router.push(`/clients/${client.id}`))}
        />
        <ListRow
          icon="wallet"
          title={t('deals.fields.deposit')}
          value={deal.deposit === null ? t('deals.notSet') : formatAmount(deal.deposit, language)}
        />
        {isSale && (
          <ListRow
            icon="landmark"
            title={t('deals.fields.hasLoan')}
            value={t(`deals.paymentMethods.${deal.hasLoan ? 'loan' : 'cash'}`)}
          />
        )}
        {isEditable ? (
          <SwitchRow
            icon="banknote"
            title={t('deals.fields.isCommissionReceived')}
            value={deal.isCommissionReceived}
            onChange={setCommissionReceived}
          />
        ) : (
          <ListRow
            icon="banknote"
            title={t('deals.fields.commission')}
            value={t(deal.isCommissionReceived ? 'deals.received' : 'deals.notReceived')}
          />
        )}
        {isSale && (
          <ListRow
            icon="calculator"
            title={t('deals.calculator')}
            onPress={() => router.push(`/calculator?dealId=${deal.id}`)}
          />
        )}
      </RowGroup>
    </>
  );
}
