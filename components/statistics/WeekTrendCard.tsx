import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getChangePercent } from '@/domain/statistics/arithmetic';
import { summarizePeriod } from '@/domain/statistics/results';
import { useDailyStats } from '@/hooks/useDailyStats';
import { useSetScope } from '@/hooks/useScope';
import { formatNumber } from '@/lib/format/money';
import { OWN_SCOPE } from '@/lib/sync/storeMembers';

import { MiniBars } from '../charts/MiniBars';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { CardsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ChangeText } from './ChangeText';
import { LastDayNote } from './LastDayNote';

const DAY_COUNT = 7;
const CARD_HEIGHT = 76;
const BARS_WIDTH = 120;

export function WeekTrendCard(): ReactNode {
  const { t } = useTranslation();
  const setScope = useSetScope();
  const dailyStats = useDailyStats(2 * DAY_COUNT);
  if (dailyStats.status === 'loading') return <CardsSkeleton heights={[CARD_HEIGHT]} />;

  const { days, totals, previousTotals } = summarizePeriod(dailyStats.data, dailyStats.lastDay, DAY_COUNT);
  const isKnown = dailyStats.status === 'ready';
  const viewsText = isKnown ? formatNumber(totals.views) : '–';

  function openOwnResults(): void {
    setScope(OWN_SCOPE);
    router.push('/statistics?tab=results');
  }

  return (
    <Touchable label={`${t('statistics.weekViews')} ${viewsText}`} onPress={openOwnResults}>
      <Card>
        <Row gap="md">
          <Column gap="xxs" fill>
            <Text variant="secondary" color="tertiary">
              {t('statistics.weekViews')}
            </Text>
            <Row gap="sm" align="baseline" wrap>
              <Text variant="price">{viewsText}</Text>
              <ChangeText percent={getChangePercent(totals.views, previousTotals.views)} />
            </Row>
            <LastDayNote lastDay={dailyStats.lastDay} />
          </Column>
          <Column style={{ width: BARS_WIDTH }}>
            <MiniBars values={days.map(({ views }) => (isKnown ? views : null))} />
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
