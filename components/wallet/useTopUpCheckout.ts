import { randomUUID } from 'expo-crypto';

import { createTopUpContract } from '@/domain/wallet/contracts';
import type { TopUp } from '@/domain/wallet/wallet';
import { useCallable } from '@/hooks/useCallable';
import { useRecord } from '@/hooks/useRecords';
import { openPaymentPage } from '@/lib/services/paymentPage';

import { showErrorToast } from '../ui/Toast';

interface TopUpCheckout {
  /** Creates the top-up and opens the gateway's page. A repeated call with the same amount reuses its `topUpId`. */
  startCheckout: (amountFen: number) => Promise<void>;
  /** Set once the created top-up has reached the mirror. */
  topUp: TopUp | undefined;
}

export function useTopUpCheckout(): TopUpCheckout {
  const { mutateAsync, variables: lastRequest, isSuccess } = useCallable(createTopUpContract);
  const topUp = useRecord('topUps', isSuccess ? lastRequest.topUpId : undefined).data;

  async function startCheckout(amountFen: number): Promise<void> {
    const topUpId = lastRequest?.amountFen === amountFen ? lastRequest.topUpId : randomUUID();
    const { paymentUrl } = await mutateAsync({ topUpId, amountFen });
    openPaymentPage(topUpId, paymentUrl).catch(showErrorToast);
  }

  return { startCheckout, topUp };
}
