import type { Language } from '@/domain/language';
import type { Promotion } from '@/domain/promotions/promotion';
import { getDayStartMs } from '@/domain/time';

import { i18n } from '../i18n';
import { formatDate } from './dates';
import { formatFen } from './money';

/** `¥2.00 per click · ends 31 Jan` */
export function formatPromotionTerms(promotion: Promotion, language: Language): string {
  return i18n.t(promotion.status === 'ended' ? 'promotions.endedTerms' : 'promotions.terms', {
    lng: language,
    bid: formatFen(promotion.bidPerClickFen),
    startDate: formatDate(getDayStartMs(promotion.startDate), 'day', language),
    endDate: formatDate(getDayStartMs(promotion.endDate), 'day', language),
  });
}

/** Explains the status in one or two sentences. */
export function formatPromotionReason(promotion: Promotion, language: Language): string {
  const t = i18n.getFixedT(language);
  switch (promotion.status) {
    case 'active':
      return t('promotions.reasons.active');
    case 'pending':
      return t(`promotions.reasons.pending.${promotion.portalSync?.failure ?? 'waiting'}`);
    case 'paused':
      return t(`promotions.reasons.paused.${promotion.pauseReason ?? 'agent'}`);
    case 'exhausted':
      return t(`promotions.reasons.${promotion.spendDate < promotion.endDate ? 'exhausted' : 'exhaustedOnLastDay'}`);
    case 'ended':
      return t(`promotions.reasons.ended.${promotion.endReason ?? 'agent'}`);
  }
}
