import { useTranslation } from 'react-i18next';

import { setPromotionStatusContract } from '@/domain/promotions/contracts';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useOpenPromotion } from '@/hooks/usePromotions';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';

type PromotionAction = 'pause' | 'resume';

interface DealPromotion {
  /** What can be done to the listing's promotion, or null when the agent has none that is open. */
  availableAction: PromotionAction | null;
  runAction: (action: PromotionAction) => Promise<void>;
  /** Asks first. It does nothing offline, or when `action` is not the available one. */
  offerAction: (action: PromotionAction) => Promise<void>;
}

export function useDealPromotion(listingId: string | undefined): DealPromotion {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const statusChange = useCallable(setPromotionStatusContract);
  const isPublished = useRecord('listings', listingId).data?.status === 'published';
  const promotion = useOpenPromotion(listingId).data;
  const isOwner = useIsOwner(promotion);
  const toggleAction = promotion?.status === 'paused' ? 'resume' : 'pause';
  const availableAction = isOwner && isPublished ? toggleAction : null;

  async function runAction(action: PromotionAction): Promise<void> {
    if (!promotion) return;
    await statusChange.mutateAsync({ promotionId: promotion.id, status: action === 'pause' ? 'paused' : 'active' });
    showToast(t(`deals.promotion.${action}.result`));
  }

  async function offerAction(action: PromotionAction): Promise<void> {
    if (!isOnline || action !== availableAction) return;
    const isConfirmed = await confirmAction({
      title: t(`deals.promotion.${action}.question`),
      message: t(`deals.promotion.${action}.message`),
      confirmLabel: t(`deals.promotion.${action}.confirm`),
      cancelLabel: t(`deals.promotion.${action}.decline`),
    });
    if (isConfirmed) await runAction(action);
  }

  return { availableAction, runAction, offerAction };
}
