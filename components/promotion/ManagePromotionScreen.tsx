import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { updatePromotionContract } from '@/domain/promotions/contracts';
import type { Promotion, PromotionTerms } from '@/domain/promotions/promotion';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useBidThreshold } from '@/hooks/usePromotions';

import { Button } from '../ui/Button';
import { Screen, ScrollBody } from '../ui/Screen';
import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { PromotionCard } from './PromotionCard';
import { TermsFields } from './TermsFields';
import { useSetPromotionStatus } from './useSetPromotionStatus';
import { useTermsForm } from './useTermsForm';

function StatusButtons({ promotion }: { promotion: Promotion }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const setStatus = useSetPromotionStatus();
  const isPaused = promotion.status === 'paused';

  async function stopPromotion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('promotions.stopTitle'),
      message: t('promotions.stopMessage'),
      confirmLabel: t('promotions.stopConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await setStatus([promotion], 'ended');
  }

  return (
    <>
      <Button
        fill
        variant="secondary"
        icon="circleStop"
        label={t('promotions.stop')}
        disabled={!isOnline}
        onPress={stopPromotion}
      />
      <Button
        fill
        variant={isPaused ? 'primary' : 'tinted'}
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'promotions.resume' : 'promotions.pause')}
        disabled={!isOnline}
        onPress={() => setStatus([promotion], isPaused ? 'active' : 'paused')}
      />
    </>
  );
}

export function ManagePromotionScreen({ listing, promotion }: { listing: Listing; promotion: Promotion }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const threshold = useBidThreshold(listing);
  const form = useTermsForm(promotion);
  const updatePromotion = useCallable(updatePromotionContract);
  useDiscardGuard(form.hasChanges);

  async function saveTerms(terms: PromotionTerms): Promise<void> {
    await updatePromotion.mutateAsync({ promotionId: promotion.id, ...terms });
    showToast(t('common.saved'));
  }

  const footer = form.hasChanges ? (
    <Button fill label={t('promotions.saveChanges')} disabled={!isOnline} onPress={form.handleSubmit(saveTerms)} />
  ) : (
    <StatusButtons promotion={promotion} />
  );

  return (
    <Screen title={t('promotions.manageTitle')} footer={footer}>
      <ScrollBody>
        <PromotionCard promotion={promotion} />
        <TermsFields listing={listing} threshold={threshold} form={form} />
      </ScrollBody>
    </Screen>
  );
}
