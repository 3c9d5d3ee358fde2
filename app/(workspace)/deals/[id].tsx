import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdvanceButton } from '@/components/deal/AdvanceButton';
import { DealChecklist } from '@/components/deal/DealChecklist';
import { DealDates } from '@/components/deal/DealDates';
import { DealDetails } from '@/components/deal/DealDetails';
import { DealMenu } from '@/components/deal/DealMenu';
import { DealNotes } from '@/components/deal/DealNotes';
import { DealNotices } from '@/components/deal/DealNotices';
import { DealSummary } from '@/components/deal/DealSummary';
import { ReadOnlyNotice } from '@/components/store/Ownership';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { isDealOpen } from '@/domain/deals/deal';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function DealScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useRecord('deals', id);
  const deal = resource.data;
  const isOwner = useIsOwner(deal);

  if (!deal) return <ResourceFallbackScreen title={t('deals.detailTitle')} resource={resource} />;
  const isOpen = isDealOpen(deal);
  const isEditable = isOwner && deal.stage !== 'cancelled';
  // An open deal leads with its checklist, and a closed one with its commission.
  const details = <DealDetails deal={deal} isEditable={isEditable} />;

  return (
    <Screen
      title={t('deals.detailTitle')}
      actions={isOwner && <DealMenu deal={deal} />}
      footer={isOwner && isOpen && <AdvanceButton deal={deal} />}
    >
      <ScrollBody onRefresh={resource.refresh}>
        <ReadOnlyNotice record={deal} />
        <DealSummary deal={deal} />
        <DealNotices deal={deal} />
        {!isOpen && details}
        <DealChecklist deal={deal} isEditable={isEditable} />
        <DealDates deal={deal} isEditable={isEditable} />
        {isOpen && details}
        <DealNotes deal={deal} isEditable={isOwner} />
      </ScrollBody>
    </Screen>
  );
}
