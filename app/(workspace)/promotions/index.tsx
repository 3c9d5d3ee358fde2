import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromotableListingSheet } from '@/components/promotion/PromotableListingSheet';
import { PromotionCard } from '@/components/promotion/PromotionCard';
import { openPromotionSetup } from '@/components/promotion/routes';
import { ScopeFilter } from '@/components/store/ScopeFilter';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { BalanceRow } from '@/components/wallet/BalanceRow';
import { LowBalanceNotice } from '@/components/wallet/LowBalanceNotice';
import type { Promotion, PromotionStatus } from '@/domain/promotions/promotion';
import { usePromotions } from '@/hooks/usePromotions';
import { useScope } from '@/hooks/useScope';

const TABS = ['open', 'ended'] as const;
type Tab = (typeof TABS)[number];

/** In display order. */
const STATUSES_BY_TAB: Record<Tab, PromotionStatus[]> = {
  open: ['pending', 'active', 'exhausted', 'paused'],
  ended: ['ended'],
};

function renderPromotion({ item }: { item: Promotion }): ReactElement {
  const onPress = item.status === 'ended' ? undefined : () => openPromotionSetup(item.listingId);
  return <PromotionCard promotion={item} onPress={onPress} />;
}

export default function PromotionsScreen(): ReactNode {
  const { t } = useTranslation();
  const promotions = usePromotions(useScope());
  const [tab, setTab] = useState<Tab>('open');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rows = STATUSES_BY_TAB[tab].flatMap((status) => promotions.data.filter((item) => item.status === status));
  const promoteAction = {
    icon: 'plus',
    label: t('promotions.promoteListing'),
    onPress: () => setIsPickerOpen(true),
  } as const;

  return (
    <Screen
      title={t('promotions.title')}
      actions={<IconButton variant="plain" {...promoteAction} />}
      toolbar={
        <Row gap="sm">
          <Column fill>
            <SegmentedControl
              options={TABS.map((value) => ({ value, label: t(`promotions.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </Column>
          <ScopeFilter />
        </Row>
      }
    >
      <ResourceList
        key={tab}
        resource={{ ...promotions, data: rows }}
        renderItem={renderPromotion}
        skeleton={<CardsSkeleton heights={[240, 240]} />}
        header={
          <>
            <BalanceRow />
            <LowBalanceNotice />
          </>
        }
        emptyState={
          <StateMessage
            icon="megaphone"
            tone="accent"
            title={t(`promotions.empty.${tab}.title`)}
            message={t(`promotions.empty.${tab}.message`)}
            action={promoteAction}
          />
        }
      />
      <PromotableListingSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </Screen>
  );
}
