import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestMarketStatsContract } from '@/domain/statistics/contracts';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useConnection';

import { StateMessage } from '../ui/StateMessage';
import type { Action } from '../ui/useAction';

export function MarketEmptyState({ onPulled }: { onPulled: Action }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = useCallable(requestMarketStatsContract);
  const [hasPulled, setHasPulled] = useState(false);

  async function pullFigures(): Promise<void> {
    await request.mutateAsync({});
    await onPulled();
    setHasPulled(true);
  }

  return (
    <StateMessage
      icon="chartLine"
      title={t('statistics.market.emptyTitle')}
      message={t(hasPulled ? 'statistics.market.notCovered' : 'statistics.market.emptyMessage')}
      action={{ label: t('statistics.market.pull'), disabled: !isOnline, onPress: pullFigures }}
    />
  );
}
