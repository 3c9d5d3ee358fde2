import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isDealOpen } from '@/domain/deals/deal';
import { useAccount } from '@/hooks/useAccount';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { formatFen } from '@/lib/format/money';

import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatRow } from '../ui/StatRow';

export function DeletionSummary(): ReactNode {
  const { t } = useTranslation();
  const wallet = useRecord('wallets', useAccount().agentId).data;
  const deals = useRecords('deals');

  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              label: t('home.balance'),
              value: wallet ? formatFen(wallet.balanceFen) : null,
              onPress: () => router.push('/wallet'),
            },
            {
              label: t('account.deletion.openDeals'),
              value: deals.status === 'ready' ? String(deals.data.filter(isDealOpen).length) : null,
              onPress: () => router.push('/deals'),
            },
          ]}
        />
      </Card>
      <SectionHeader title={t('account.deletion.consequences')} />
      <RowGroup>
        <ListRow icon="eyeOff" title={t('account.deletion.portal')} subtitle={t('account.deletion.portalMessage')} />
        <ListRow icon="trash2" title={t('account.deletion.records')} subtitle={t('account.deletion.recordsMessage')} />
        <ListRow icon="wallet" title={t('account.deletion.refund')} subtitle={t('account.deletion.refundMessage')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="download"
          title={t('account.deletion.exportFirst')}
          onPress={() => router.push('/spreadsheets')}
        />
      </RowGroup>
    </>
  );
}
