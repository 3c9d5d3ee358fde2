import { randomUUID } from 'node:crypto';

import type { Click } from '@/domain/promotions/contracts';
import type { Promotion } from '@/domain/promotions/promotion';
import { getShanghaiDay } from '@/domain/time';

import { buildRecordFields, NOW_MS, PUDONG } from './builders';

/** An active promotion with a bid of ¥2 and a daily budget of ¥10. It stays open under the real clock too. */
export function buildPromotion(overrides: Partial<Promotion> = {}): Promotion {
  return {
    ...buildRecordFields(),
    listingId: 'listing-1',
    placement: { portalRef: 'P-1', kind: 'sale', district: PUDONG, qualityScore: 24 },
    bidPerClickFen: 200,
    dailyBudgetFen: 1000,
    startDate: getShanghaiDay(NOW_MS),
    endDate: '2099-12-31',
    status: 'active',
    pauseReason: null,
    endReason: null,
    activationCount: 1,
    spentTodayFen: 0,
    spendDate: getShanghaiDay(NOW_MS),
    spentTotalFen: 0,
    clickCount: 0,
    leadCountAtStart: 0,
    leadCountAtEnd: null,
    rankBand: 'top10',
    createdAt: NOW_MS,
    ...overrides,
  };
}

export function buildClick(promotionId: string, overrides: Partial<Click> = {}): Click {
  return { portalClickId: randomUUID(), promotionId, clickedAt: NOW_MS, channel: 'app', ...overrides };
}
