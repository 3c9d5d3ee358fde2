import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeHistoryRow } from '@/domain/wallet/chargeHistory';
import { useIsOnline } from '@/hooks/useConnection';
import { useChargeHistory } from '@/hooks/useWallet';

import { Button } from '../ui/Button';
import { ResourceList } from '../ui/ResourceList';
import { ListSkeleton } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';
import { ChargeRow } from './ChargeRow';

function renderCharge({ item }: { item: ChargeHistoryRow }): ReactElement {
  return <ChargeRow row={item} />;
}

export function ChargeList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const history = useChargeHistory();

  return (
    <ResourceList
      resource={history}
      renderItem={renderCharge}
      onEndReached={history.loadNextPage}
      header={header}
      skeleton={<ListSkeleton picture={{ width: 56, height: 44 }} />}
      footer={
        history.hasNextPage && (
          <Button
            variant="secondary"
            label={t('wallet.loadEarlier')}
            isLoading={history.isLoadingNextPage}
            disabled={!isOnline}
            onPress={history.loadNextPage}
          />
        )
      }
      emptyState={
        <StateMessage
          icon="mousePointerClick"
          title={t('wallet.noCharges')}
          message={t('wallet.noChargesMessage')}
          action={{ label: t('wallet.openPromotions'), onPress: () => router.dismissTo('/promotions') }}
        />
      }
    />
  );
}
