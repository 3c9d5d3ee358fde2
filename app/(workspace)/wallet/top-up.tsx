import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { StatRow } from '@/components/ui/StatRow';
import { AmountPresets } from '@/components/wallet/AmountPresets';
import { LowBalanceNotice } from '@/components/wallet/LowBalanceNotice';
import { useTopUpCheckout } from '@/components/wallet/useTopUpCheckout';
import { formatFenInput } from '@/domain/promotions/termsForm';
import { topUpFormSchema } from '@/domain/wallet/contracts';
import { useIsOnline } from '@/hooks/useConnection';
import { useBalanceFen } from '@/hooks/useWallet';
import { formatFen } from '@/lib/format/money';

const DEFAULT_AMOUNT_FEN = 20_000;

export default function TopUpScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ amountFen?: string }>();
  const isOnline = useIsOnline();
  const balanceFen = useBalanceFen();
  const { startCheckout, topUp } = useTopUpCheckout();
  const { control, handleSubmit, setValue } = useForm({
    resolver: createResolver(topUpFormSchema),
    mode: 'onTouched',
    defaultValues: { amountFen: formatFenInput(Number(params.amountFen) || DEFAULT_AMOUNT_FEN) },
  });
  const amountFen = topUpFormSchema.safeParse(useWatch({ control })).data?.amountFen;
  if (topUp) return <Redirect href={{ pathname: '/wallet/payment', params: { topUpId: topUp.id } }} />;

  const isBalanceKnown = balanceFen !== undefined;
  const payLabel = amountFen ? t('wallet.payAmount', { amount: formatFen(amountFen) }) : t('wallet.pay');
  return (
    <Screen
      title={t('wallet.topUp')}
      footer={
        <Button
          fill
          label={payLabel}
          disabled={!isOnline}
          onPress={handleSubmit((values) => startCheckout(values.amountFen))}
        />
      }
    >
      <ScrollBody>
        <Card>
          <StatRow
            stats={[
              { label: t('wallet.currentBalance'), value: isBalanceKnown ? formatFen(balanceFen) : null },
              {
                label: t('wallet.balanceAfter'),
                value: isBalanceKnown && amountFen ? formatFen(balanceFen + amountFen) : null,
              },
            ]}
          />
        </Card>
        <LowBalanceNotice />
        <Card>
          <AmountPresets
            selectedFen={amountFen}
            onSelect={(presetFen) => setValue('amountFen', formatFenInput(presetFen), { shouldValidate: true })}
          />
          <FormTextField
            control={control}
            name="amountFen"
            label={t('wallet.amount')}
            hint={t('wallet.amountLimits')}
            prefix="¥"
            inputMode="decimal"
            selectTextOnFocus
          />
        </Card>
        <Notice tone="neutral" icon="shieldCheck" message={t('wallet.paymentNote')} />
      </ScrollBody>
    </Screen>
  );
}
