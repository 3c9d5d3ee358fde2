import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listings/listing';
import { getQualityScore } from '@/domain/listings/quality';
import { startPromotionContract } from '@/domain/promotions/contracts';
import type { PromotionTerms } from '@/domain/promotions/promotion';
import { suggestTerms } from '@/domain/promotions/termsForm';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';
import { useToday } from '@/hooks/useNow';
import { useBidThreshold } from '@/hooks/usePromotions';
import { useOfferPushPermission } from '@/hooks/usePushNotifications';
import { useBalanceFen } from '@/hooks/useWallet';
import { playSuccessHaptic } from '@/lib/haptics';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { QualityRing } from '../listing/QualityRing';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Screen, ScrollBody } from '../ui/Screen';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { openTopUp } from './routes';
import { TermsFields } from './TermsFields';
import { useTermsForm } from './useTermsForm';

export function NewPromotionScreen({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const balanceFen = useBalanceFen();
  const threshold = useBidThreshold(listing);
  const form = useTermsForm(suggestTerms(threshold.data, useToday()));
  const startPromotion = useCallable(startPromotionContract);
  const offerPushPermission = useOfferPushPermission();
  const [promotionId] = useState(() => randomUUID());
  useDiscardGuard(form.hasChanges);

  async function submitTerms(terms: PromotionTerms): Promise<void> {
    const { status } = await startPromotion.mutateAsync({ promotionId, listingId: listing.id, ...terms });
    if (status === 'active') playSuccessHaptic();
    showToast(t(`promotions.results.${status}`));
    await offerPushPermission();
  }

  const isAwaitingSuggestedBid = threshold.status === 'loading' && !form.isBidChosen;
  const needsTopUp = balanceFen !== undefined && balanceFen < (form.bidFen ?? 0);
  const action = needsTopUp
    ? { label: t('promotions.topUpToStart'), onPress: openTopUp }
    : { label: t('promotions.start'), onPress: form.handleSubmit(submitTerms) };

  return (
    <Screen
      title={t('promotions.setupTitle')}
      footer={<Button fill {...action} disabled={!isOnline || isAwaitingSuggestedBid} />}
    >
      <ScrollBody>
        <RowGroup>
          <ListingSummaryRow listing={listing} trailing={<QualityRing score={getQualityScore(listing)} size={40} />} />
        </RowGroup>
        <TermsFields listing={listing} threshold={threshold} form={form} />
      </ScrollBody>
    </Screen>
  );
}
