import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, sizes } from '@/constants/tokens';
import type { Listing } from '@/domain/listings/listing';
import type { BidThreshold } from '@/domain/promotions/contracts';
import { PORTAL_CHANNELS } from '@/domain/promotions/promotion';
import { getLowestTop10Bid, getRankBand } from '@/domain/promotions/ranking';
import { getRegionName } from '@/domain/regions';
import type { Resource } from '@/hooks/useRecords';
import { formatFen } from '@/lib/format/money';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { GradientCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface EstimateProps {
  threshold: Resource<BidThreshold | undefined>;
  bidFen: number | undefined;
  onBidChange: (bidFen: number) => void;
}

function describeEstimate(t: TFunction, { threshold, bidFen }: EstimateProps): { title: string; message: string } {
  if (threshold.status === 'loading') {
    return { title: t('promotions.rank.loading'), message: t('promotions.rank.loadingMessage') };
  }
  if (!threshold.data) return { title: t('promotions.rank.unknown'), message: t('promotions.rank.unavailable') };
  if (bidFen === undefined) return { title: t('promotions.rank.unknown'), message: t('promotions.rank.needsBid') };

  const { tenthHighestBidFen } = threshold.data;
  const rankBand = getRankBand(bidFen, threshold.data);
  const title = t(`promotions.rank.${rankBand}`);
  if (tenthHighestBidFen === null) return { title, message: t('promotions.rank.fewBids') };
  const messageKey = rankBand === 'top10' ? 'promotions.rank.above' : 'promotions.rank.below';
  return { title, message: t(messageKey, { threshold: formatFen(tenthHighestBidFen) }) };
}

/** Retry after a failed estimate, the lowest top-10 bid when `bidFen` is below it, and an icon otherwise. */
function EstimateAction({ threshold, bidFen, onBidChange }: EstimateProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (threshold.status === 'error') {
    return <Button size="small" variant="white" label={t('common.retry')} onPress={threshold.refresh} />;
  }
  const top10BidFen = threshold.data ? getLowestTop10Bid(threshold.data) : 0;
  if ((bidFen ?? 0) < top10BidFen) {
    const label = t('promotions.rank.useBid', { bid: formatFen(top10BidFen) });
    return <Button size="small" variant="white" label={label} onPress={() => onBidChange(top10BidFen)} />;
  }
  return (
    <Column align="center" justify="center" style={styles.iconFrame}>
      <Icon name="trendingUp" color="onFill" />
    </Column>
  );
}

export function RankCard({ listing, ...estimate }: EstimateProps & { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const district = getRegionName(listing.district ?? listing.city, useLanguage());
  const { title, message } = describeEstimate(t, estimate);

  return (
    <GradientCard aria-busy={estimate.threshold.status === 'loading'}>
      <Column gap="xs" aria-live="polite">
        <Row gap="sm" align="flex-start">
          <Column fill>
            <Text variant="secondary" color="onFillMuted">
              {t('promotions.rank.title', { district })}
            </Text>
            <Text variant="figure" color="onFill" fit="line">
              {title}
            </Text>
          </Column>
          <EstimateAction {...estimate} />
        </Row>
        <Text variant="secondary" color="onFill">
          {message}
        </Text>
      </Column>
      <Row gap="xs" wrap>
        {PORTAL_CHANNELS.map((channel) => (
          <Badge key={channel} tone="glass" icon="check" label={t(`promotions.channels.${channel}`)} />
        ))}
        {listing.kind === 'rent' && <Badge tone="glass" icon="check" label={t('promotions.mobilePriority')} />}
      </Row>
    </GradientCard>
  );
}

const useStyles = createStyles((colors) => ({
  iconFrame: {
    width: sizes.smallButton,
    height: sizes.smallButton,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
}));
