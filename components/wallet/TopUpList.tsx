import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '@/domain/wallet/wallet';
import { useNow } from '@/hooks/useNow';
import { useTopUps } from '@/hooks/useWallet';
import { formatDayAndTime } from '@/lib/format/dates';
import { formatFen } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';

import { openTopUp } from '../promotion/routes';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { IconTile, ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { StateMessage } from '../ui/StateMessage';

export const TOP_UP_STATUS_STYLES = {
  pending: { icon: 'clock', tone: 'warning' },
  paid: { icon: 'circleCheck', tone: 'success' },
  failed: { icon: 'circleX', tone: 'error' },
} as const;

function TopUpRow({ topUp: { id, amountFen, status, createdAt } }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation();
  const time = formatDayAndTime(createdAt, useNow(), useLanguage());
  const { icon, tone } = TOP_UP_STATUS_STYLES[status];
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={`${status === 'paid' ? '+' : ''}${formatFen(amountFen)}`}
        subtitle={time}
        trailing={<Badge label={t(`wallet.statuses.${status}.label`)} tone={tone} />}
        onPress={() => router.push({ pathname: '/wallet/payment', params: { topUpId: id } })}
      />
    </RowGroup>
  );
}

function renderTopUp({ item }: { item: TopUp }): ReactElement {
  return <TopUpRow topUp={item} />;
}

export function TopUpList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const topUps = useTopUps();
  return (
    <ResourceList
      resource={topUps}
      renderItem={renderTopUp}
      header={header}
      emptyState={
        <StateMessage
          icon="wallet"
          title={t('wallet.noTopUps')}
          message={t('wallet.noTopUpsMessage')}
          action={{ label: t('wallet.topUp'), onPress: openTopUp }}
        />
      }
    />
  );
}
