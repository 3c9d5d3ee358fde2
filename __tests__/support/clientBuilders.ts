import { randomUUID } from 'node:crypto';

import type { Viewing } from '@/domain/agenda/viewing';
import type { FollowUp } from '@/domain/clients/client';
import type { Lead } from '@/domain/leads/lead';
import { getCityOfDistrict } from '@/domain/regions';
import { HOUR_MS } from '@/domain/time';

import { buildRecordFields, generatePhone, NOW_MS, PUDONG } from './builders';

/** The body of `portalLeadWebhook` for a buyer whom the default listing fits. */
export function buildProspect({ district = PUDONG, pushedAtMs = NOW_MS, ...overrides }: Record<string, any> = {}) {
  return {
    portalLeadId: `L-${randomUUID()}`,
    portalUserRef: `U-${randomUUID()}`,
    displayName: 'Mr Zhou',
    phone: generatePhone(),
    city: getCityOfDistrict(district),
    pushedAt: new Date(pushedAtMs).toISOString(),
    intent: { kind: 'sale', district, budgetMin: 8_000_000, budgetMax: 10_000_000, rooms: 3 },
    ...overrides,
  };
}

/** Has no claim document. A lead that a test claims must arrive through the webhook. */
export function buildLead(overrides: Partial<Lead> = {}): Lead {
  return {
    ...buildRecordFields(),
    portalLeadId: `L-${randomUUID()}`,
    portalUserRef: `U-${randomUUID()}`,
    kind: 'sale',
    intentDistrict: PUDONG,
    budgetMin: 8_000_000,
    budgetMax: 10_000_000,
    rooms: 3,
    matchedListingIds: [],
    status: 'new',
    pushedAt: NOW_MS,
    clientId: null,
    claimedAt: null,
    ...overrides,
  };
}

export function buildFollowUp(overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    ...buildRecordFields(),
    clientId: 'client-1',
    type: 'note',
    at: NOW_MS,
    text: 'Wants a high floor',
    durationSec: null,
    ...overrides,
  };
}

export function buildViewing(overrides: Partial<Viewing> = {}): Viewing {
  return {
    ...buildRecordFields(),
    clientId: 'client-1',
    listingIds: ['listing-1'],
    startAt: NOW_MS + 5 * HOUR_MS,
    status: 'scheduled',
    feedback: '',
    ...overrides,
  };
}
