import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalanceFen } from '@/hooks/useWallet';
import { formatFen } from '@/lib/format/money';

import { openTopUp } from '../promotion/routes';
import { TextButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function BalanceRow(): ReactNode {
  const { t } = useTranslation();
  const balanceFen = useBalanceFen();
  return (
    <RowGroup>
      <ListRow
        icon="wallet"
        title={
          balanceFen === undefined
            ? t('wallet.title')
            : t('promotions.balanceAmount', { balance: formatFen(balanceFen) })
        }
        onPress={() => router.push('/wallet')}
        control={<TextButton label={t('wallet.topUp')} onPress={openTopUp} />}
      />
    </RowGroup>
  );
}
