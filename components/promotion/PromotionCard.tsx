import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/tokens';
import type { Promotion, PromotionStatus } from '@/domain/promotions/promotion';
import { countPromotionLeads } from '@/domain/promotions/results';
import { sumCounters } from '@/domain/statistics/counters';
import { getCostPerLeadFen } from '@/domain/statistics/results';
import { useIsOnline } from '@/hooks/useConnection';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';
import { formatFenShort, formatNumber } from '@/lib/format/money';
import { formatPromotionReason, formatPromotionTerms } from '@/lib/format/promotion';
import { useLanguage } from '@/lib/i18n';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { ColleagueBadge } from '../store/Ownership';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { StatRow } from '../ui/StatRow';
import { Text } from '../ui/Text';
import { BudgetBar } from './BudgetBar';
import { useSetPromotionStatus } from './useSetPromotionStatus';

const STATUS_TONES: Record<PromotionStatus, Tone> = {
  pending: 'info',
  active: 'success',
  paused: 'warning',
  exhausted: 'accent',
  ended: 'neutral',
};

interface PromotionProps {
  promotion: Promotion;
}

/** Explains the status, and offers the owner Retry while the portal has not confirmed it. */
function StatusReason({ promotion }: PromotionProps): ReactNode {
  const { t } = useTranslation();
  const reason = formatPromotionReason(promotion, useLanguage());
  const isOwner = useIsOwner(promotion);
  const isOnline = useIsOnline();
  const setStatus = useSetPromotionStatus();
  const { status, portalSync } = promotion;
  const hasFailed = portalSync?.status === 'failed';
  const requestedStatus = status === 'paused' || status === 'ended' ? status : 'active';
  const retryAction = isOwner
    ? { label: t('common.retry'), disabled: !isOnline, onPress: () => setStatus([promotion], requestedStatus) }
    : undefined;

  if (status === 'pending') {
    return (
      <Notice
        tone={hasFailed ? 'warning' : 'info'}
        icon={hasFailed ? 'cloudAlert' : 'clock'}
        message={reason}
        action={retryAction}
      />
    );
  }
  return (
    <>
      <Text variant="secondary" color="secondary">
        {reason}
      </Text>
      {hasFailed && (
        <Notice tone="warning" icon="cloudAlert" message={t('promotions.portalOutdated')} action={retryAction} />
      )}
    </>
  );
}

function PromotionResults({ promotion }: PromotionProps): ReactNode {
  const { t } = useTranslation();
  const leadCount = countPromotionLeads(promotion, useRecord('listingStats', promotion.listingId).data);
  const costPerLeadFen = getCostPerLeadFen(sumCounters([{ spendFen: promotion.spentTotalFen, leads: leadCount }]));
  return (
    <StatRow
      stats={[
        { label: t('promotions.spentTotal'), value: formatFenShort(promotion.spentTotalFen) },
        { label: t('promotions.clicks'), value: formatNumber(promotion.clickCount) },
        { label: t('promotions.leads'), value: formatNumber(leadCount) },
        { label: t('promotions.costPerLead'), value: costPerLeadFen === null ? null : formatFenShort(costPerLeadFen) },
      ]}
    />
  );
}

export function PromotionCard({ promotion, onPress }: PromotionProps & { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const terms = formatPromotionTerms(promotion, useLanguage());
  const listing = useRecord('listings', promotion.listingId).data;
  const { status, rankBand } = promotion;

  return (
    <Card style={styles.card}>
      <Column>
        {listing ? (
          <ListingSummaryRow listing={listing} subtitle={terms} onPress={onPress} />
        ) : (
          <ListRow title={t('property.untitled')} subtitle={terms} />
        )}
        <Row gap="xs" wrap>
          <Badge label={t(`promotions.statuses.${status}`)} tone={STATUS_TONES[status]} />
          {status === 'active' && (
            <Badge
              icon="megaphone"
              label={t(`promotions.rank.${rankBand}`)}
              tone={rankBand === 'top10' ? 'accent' : 'neutral'}
            />
          )}
          <ColleagueBadge record={promotion} />
        </Row>
      </Column>
      <StatusReason promotion={promotion} />
      {status !== 'ended' && <BudgetBar promotion={promotion} />}
      <Divider />
      <PromotionResults promotion={promotion} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xxs } });
