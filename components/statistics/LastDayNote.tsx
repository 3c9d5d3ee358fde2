import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayStartMs, type Day } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { formatDate } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';

import { Text } from '../ui/Text';

/** Names the day with which the figures end, unless it is today. */
export function LastDayNote({ lastDay }: { lastDay: Day }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  if (lastDay === today) return null;
  return (
    <Text variant="caption" color="warning">
      {t('statistics.figuresUntil', { day: formatDate(getDayStartMs(lastDay), 'day', language) })}
    </Text>
  );
}
