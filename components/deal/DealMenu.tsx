import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelReasonSchema, isDealOpen, type Deal } from '@/domain/deals/deal';
import { getPreviousStage } from '@/domain/deals/stages';
import { useDealWriter } from '@/hooks/useDeals';

import { IconButton } from '../ui/Button';
import { ActionSheet } from '../ui/OptionSheet';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { useDealPromotion } from './useDealPromotion';

const CANCEL_REASONS = ['clientWithdrew', 'ownerWithdrew', 'loanRefused', 'otherDeal'] as const;

export function DealMenu({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const { updateDeal } = useDealWriter(deal);
  const promotion = useDealPromotion(deal.listingId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancel' | null>(null);
  const previousStage = getPreviousStage(deal);
  const cancelReasons = CANCEL_REASONS.filter((reason) => deal.hasLoan || reason !== 'loanRefused');

  async function cancelDeal(cancelReason: string): Promise<void> {
    await updateDeal({ stage: 'cancelled', cancelReason });
    setOpenSheet(null);
    await promotion.offerAction('resume');
  }

  return (
    <>
      {isDealOpen(deal) && (
        <IconButton icon="ellipsis" variant="plain" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      )}
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={t('common.more')}
        actions={[
          { icon: 'pencil', label: t('deals.editTerms'), onPress: () => router.push(`/deals/edit?id=${deal.id}`) },
          previousStage !== undefined && {
            icon: 'undo2',
            label: t('deals.moveBack', { stage: t(`deals.stages.${previousStage}`).toLowerCase() }),
            onPress: () => updateDeal({ stage: previousStage }),
          },
          { icon: 'ban', label: t('deals.cancel.action'), isDestructive: true, onPress: () => setOpenSheet('cancel') },
        ]}
      />
      <TextEntrySheet
        isOpen={openSheet === 'cancel'}
        onClose={() => setOpenSheet(null)}
        title={t('deals.cancel.question')}
        message={t('deals.cancel.message')}
        label={t('deals.fields.cancelReason')}
        suggestions={cancelReasons.map((reason) => t(`deals.cancel.reasons.${reason}`))}
        textSchema={cancelReasonSchema}
        submitLabel={t('deals.cancel.confirm')}
        isDestructive
        onSubmit={cancelDeal}
      />
    </>
  );
}
