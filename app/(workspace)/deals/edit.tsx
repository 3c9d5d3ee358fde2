import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditTermsForm } from '@/components/deal/EditTermsForm';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { isDealOpen } from '@/domain/deals/deal';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function EditDealScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useRecord('deals', id);
  const deal = resource.data;
  const isOwner = useIsOwner(deal);

  if (!deal) return <ResourceFallbackScreen title={t('deals.editTerms')} resource={resource} />;
  if (!isOwner || !isDealOpen(deal)) return <Redirect href={`/deals/${deal.id}`} />;
  return <EditTermsForm deal={deal} />;
}
