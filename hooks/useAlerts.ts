import type { Listing } from '@/domain/listings/listing';
import { compareAlerts, type Alert } from '@/domain/statistics/alert';
import { isConditionResolved, SPENDING_STATUSES } from '@/domain/statistics/monitoring';

import { useAccount } from './useAccount';
import { useRecords, type Resource } from './useRecords';

export interface OpenAlert extends Alert {
  /** Undefined for an alert about a district. */
  listing: Listing | undefined;
  isPromoted: boolean;
}

/** Returns the alerts that the agent has neither dismissed nor acted on, most urgent first. */
export function useOpenAlerts(): Resource<OpenAlert[]> {
  const alerts = useRecords('alerts');
  const listings = useRecords('listings').data;
  const promotions = useRecords('promotions').data;
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
  const openAlerts = alerts.data.flatMap((alert) => {
    const { condition, isDismissed } = alert;
    const listing = 'listingId' in condition ? listingsById.get(condition.listingId) : undefined;
    if (isDismissed || isConditionResolved(condition, listing, promotions)) return [];
    const isPromoted = promotions.some(
      ({ listingId, status }) => listingId === listing?.id && SPENDING_STATUSES.includes(status),
    );
    return { ...alert, listing, isPromoted };
  });
  return { ...alerts, data: openAlerts.sort(compareAlerts) };
}

export function useSetAlertDismissed(): (alert: Alert, isDismissed: boolean) => Promise<void> {
  const { writer } = useAccount();
  // Undo passes the alert as it was before the dismissal, so the base value comes from `isDismissed`.
  return (alert, isDismissed) =>
    writer.updateRecord('alerts', { ...alert, isDismissed: !isDismissed }, { isDismissed });
}
