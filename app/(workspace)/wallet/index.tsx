import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { BalanceCard } from '@/components/wallet/BalanceCard';
import { ChargeList } from '@/components/wallet/ChargeList';
import { LowBalanceNotice } from '@/components/wallet/LowBalanceNotice';
import { TopUpList } from '@/components/wallet/TopUpList';

const TABS = ['charges', 'topUps'] as const;

export default function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('charges');
  const options = TABS.map((value) => ({ value, label: t(`wallet.tabs.${value}`) }));
  const header = (
    <>
      <BalanceCard />
      <LowBalanceNotice />
      <SegmentedControl options={options} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen title={t('wallet.title')}>
      {tab === 'charges' ? <ChargeList header={header} /> : <TopUpList header={header} />}
    </Screen>
  );
}
