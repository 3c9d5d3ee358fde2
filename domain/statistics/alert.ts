import type { ListingKind } from '../listings/listing';
import type { OwnedRecord } from '../record';
import type { Month } from './months';

/** In falling urgency. */
export const ALERT_TYPES = ['spendWithoutLeads', 'noViews', 'overpriced', 'priceChange'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export type AlertCondition =
  | { type: 'spendWithoutLeads'; listingId: string; promotionId: string; spendFen: number }
  | { type: 'noViews'; listingId: string }
  | { type: 'overpriced'; listingId: string; district: string; districtAverage: number }
  | {
      type: 'priceChange';
      district: string;
      kind: ListingKind;
      month: Month;
      districtAverage: number;
      changePercent: number;
    };

/** Exists for as long as its condition holds. The owner writes only `isDismissed`. */
export interface Alert extends OwnedRecord {
  condition: AlertCondition;
  isDismissed: boolean;
  createdAt: number;
}

/** Conditions with one key are one alert, whose figures may change from day to day. */
export function getAlertKey(condition: AlertCondition): string {
  const subject =
    condition.type === 'priceChange' ? [condition.district, condition.kind, condition.month] : [condition.listingId];
  return [condition.type, ...subject].join('/');
}

export function compareAlerts(left: Alert, right: Alert): number {
  const urgencyOrder = ALERT_TYPES.indexOf(left.condition.type) - ALERT_TYPES.indexOf(right.condition.type);
  return urgencyOrder || right.createdAt - left.createdAt || left.id.localeCompare(right.id);
}
