import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '@/domain/wallet/wallet';
import { useIsOnline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { useBalanceFen } from '@/hooks/useWallet';
import { formatDayAndTime } from '@/lib/format/dates';
import { formatFen } from '@/lib/format/money';
import { playSuccessHaptic } from '@/lib/haptics';
import { useLanguage } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { openPaymentPage } from '@/lib/services/paymentPage';

import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen, ScrollBody } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { LowBalanceNotice } from './LowBalanceNotice';
import { TOP_UP_STATUS_STYLES } from './TopUpList';

function PaymentButtons({ topUp: { id, status, amountFen, paymentUrl } }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (status === 'paid') return <Button fill label={t('common.done')} onPress={goBack} />;

  const action =
    status === 'pending' && paymentUrl
      ? { label: t('wallet.continuePayment'), onPress: () => openPaymentPage(id, paymentUrl) }
      : { label: t('wallet.topUpAgain'), onPress: () => router.replace(`/wallet/top-up?amountFen=${amountFen}`) };
  return (
    <>
      <Button variant="secondary" label={t('common.close')} onPress={goBack} />
      <Button fill disabled={!isOnline} {...action} />
    </>
  );
}

export function PaymentScreen({ topUp }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation();
  const balanceFen = useBalanceFen();
  const { status, amountFen, createdAt, payRef } = topUp;
  const time = formatDayAndTime(createdAt, useNow(), useLanguage());
  const [initialStatus] = useState(status);

  useEffect(() => {
    if (status === 'paid' && initialStatus !== 'paid') playSuccessHaptic();
  }, [status, initialStatus]);

  return (
    <Screen title={t('wallet.payment')} footer={<PaymentButtons key={status} topUp={topUp} />}>
      <ScrollBody>
        <StateMessage
          {...TOP_UP_STATUS_STYLES[status]}
          title={t(`wallet.statuses.${status}.title`)}
          message={t(`wallet.statuses.${status}.message`)}
        />
        <LowBalanceNotice />
        <RowGroup>
          <ListRow title={t('wallet.amount')} value={formatFen(amountFen)} />
          <ListRow title={t('wallet.time')} value={time} />
          {payRef !== null && <ListRow title={t('wallet.reference')} value={payRef} />}
          {balanceFen !== undefined && <ListRow title={t('wallet.currentBalance')} value={formatFen(balanceFen)} />}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
