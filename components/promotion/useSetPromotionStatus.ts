import { useTranslation } from 'react-i18next';

import { setPromotionStatusContract, type RequestedStatus } from '@/domain/promotions/contracts';
import type { Promotion } from '@/domain/promotions/promotion';
import { useCallable } from '@/hooks/useCallable';

import { showToast } from '../ui/Toast';

/** Returns a function that requests `status` for each of `promotions`, and shows the resulting status in a toast. */
export function useSetPromotionStatus(): (promotions: Promotion[], status: RequestedStatus) => Promise<void> {
  const { t } = useTranslation();
  const { mutateAsync } = useCallable(setPromotionStatusContract);
  return async (promotions, status) => {
    const results = await Promise.all(promotions.map(({ id }) => mutateAsync({ promotionId: id, status })));
    const result = results.find((candidate) => candidate.status !== status);
    showToast(t(`promotions.results.${result?.status ?? status}`));
  };
}
