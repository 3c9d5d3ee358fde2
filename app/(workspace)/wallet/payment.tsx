import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { PaymentScreen } from '@/components/wallet/PaymentScreen';
import { useRecord } from '@/hooks/useRecords';

/** The target of the gateway's return link. The status comes from the server, never from the link. */
export default function PaymentRoute(): ReactNode {
  const { t } = useTranslation();
  const { topUpId } = useLocalSearchParams<{ topUpId?: string }>();
  const topUp = useRecord('topUps', topUpId);
  if (!topUp.data) return <ResourceFallbackScreen title={t('wallet.payment')} resource={topUp} />;
  return <PaymentScreen key={topUpId} topUp={topUp.data} />;
}
