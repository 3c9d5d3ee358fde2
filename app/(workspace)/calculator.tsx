import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Calculator } from '@/components/calculator/Calculator';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecord } from '@/hooks/useRecords';

export default function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { listingId, dealId } = useLocalSearchParams<{ listingId?: string; dealId?: string }>();
  const deal = useRecord('deals', dealId);
  const listing = useRecord('listings', deal.data?.listingId ?? listingId);
  const loadingResource = [deal, listing].find(({ status }) => status === 'loading');

  if (loadingResource) return <ResourceFallbackScreen title={t('calculator.title')} resource={loadingResource} />;
  // A rent is not a purchase price, so a rental prefills nothing.
  if (listing.data?.kind !== 'sale') return <Calculator />;
  return <Calculator key={listing.data.id} listing={listing.data} deal={deal.data} />;
}
