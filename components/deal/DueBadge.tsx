import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DealDate } from '@/domain/deals/dealDates';
import { countDaysBetween, type Day } from '@/domain/time';

import { Badge } from '../ui/Badge';

const UPCOMING_DAY_COUNT = 7;

/** Marks a date that is overdue or near. It renders nothing for a distant one. */
export function DueBadge({ date, today }: { date: DealDate; today: Day }): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(today, date.day);

  if (dayCount < 0) return <Badge tone="error" icon="triangleAlert" label={t('deals.overdue', { count: -dayCount })} />;
  if (dayCount > UPCOMING_DAY_COUNT && today < date.reminderDay) return null;
  const nearbyLabel = [t('common.today'), t('common.tomorrow')][dayCount];
  return <Badge tone="warning" label={nearbyLabel ?? t('deals.dueIn', { dayCount })} />;
}
