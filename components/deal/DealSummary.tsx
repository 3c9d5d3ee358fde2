import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Deal, DealStage } from '@/domain/deals/deal';
import { listDealStages } from '@/domain/deals/stages';
import { formatListingSize } from '@/lib/format/listing';
import { formatAmount, formatNumber, formatYuan } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { Card } from '../ui/Card';
import { Column, Divider } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { StageStepper } from '../ui/Progress';
import { StatRow } from '../ui/StatRow';
import { useDealParties } from './useDealParties';

export function DealSummary({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { listing, listingName, clientName } = useDealParties(deal);
  const { kind, price, commission, commissionPercent } = deal;
  const clientLine = t(`deals.clientLine.${kind}`, { name: clientName });
  const stages: DealStage[] = [...listDealStages(deal), 'done'];
  const commissionLabel =
    commissionPercent === null
      ? t('deals.fields.commission')
      : t('deals.commissionAt', { percent: formatNumber(commissionPercent) });

  return (
    <Card style={styles.card}>
      <Column>
        {listing ? (
          <ListingSummaryRow
            listing={listing}
            subtitle={joinFacts([clientLine, formatListingSize(listing, language)])}
            onPress={listing.status === 'removed' ? undefined : () => router.push(`/listings/${listing.id}`)}
          />
        ) : (
          <ListRow title={listingName} subtitle={clientLine} />
        )}
        <Divider />
      </Column>
      <StatRow
        stats={[
          {
            label: t(`deals.price.${kind}`),
            value: kind === 'sale' ? formatAmount(price, language) : formatYuan(price),
          },
          { label: commissionLabel, value: formatYuan(commission) },
        ]}
      />
      {deal.stage !== 'cancelled' && (
        <StageStepper
          stages={stages.map((value) => ({ value, label: t(`deals.stages.${value}`) }))}
          value={deal.stage}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 0 } });
