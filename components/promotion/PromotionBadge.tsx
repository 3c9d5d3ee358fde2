import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPromotion } from '@/hooks/usePromotions';

import { Badge } from '../ui/Badge';

/** Renders nothing for a listing without an open promotion. */
export function PromotionBadge({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const promotion = useOpenPromotion(listingId).data;
  if (!promotion) return null;

  const isActive = promotion.status === 'active';
  const isTop10 = isActive && promotion.rankBand === 'top10';
  const label = isTop10 ? t('promotions.rank.top10') : t(`promotions.badges.${promotion.status}`);
  return <Badge icon="megaphone" tone={isActive ? 'accent' : 'neutral'} label={label} />;
}
