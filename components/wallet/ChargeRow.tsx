import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import type { ChargeHistoryRow } from '@/domain/wallet/chargeHistory';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { formatDate, formatRelativeDay } from '@/lib/format/dates';
import { formatFen } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { Divider, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function DayHeader({ row: { charge, dayTotals } }: { row: ChargeHistoryRow }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = formatRelativeDay(charge.at, useNow(), useLanguage());
  return (
    <Row gap="md" justify="space-between" style={styles.dayHeader}>
      <Text variant="secondaryStrong" color="secondary" role="heading">
        {title}
      </Text>
      {dayTotals && (
        <Text variant="secondary" color="secondary">
          {joinFacts([t('wallet.clickCount', { count: dayTotals.clickCount }), formatFen(dayTotals.spendFen)])}
        </Text>
      )}
    </Row>
  );
}

/** One charge. The rows of a day are separate list items that are styled as one card. */
export function ChargeRow({ row }: { row: ChargeHistoryRow }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { listingId, at, channel, amountFen, noChargeReason } = row.charge;
  const listing = useRecord('listings', listingId).data;
  const content = {
    subtitle: joinFacts([
      formatDate(at, 'time', language),
      noChargeReason ? t(`wallet.noChargeReasons.${noChargeReason}`) : t(`promotions.channels.${channel}`),
    ]),
    trailing: noChargeReason ? (
      <Text variant="secondary" color="tertiary">
        {t('wallet.notCharged')}
      </Text>
    ) : (
      <Text variant="bodyStrong">{formatFen(-amountFen)}</Text>
    ),
  };

  return (
    <View>
      {row.isFirstOfDay && <DayHeader row={row} />}
      <View style={[styles.row, row.isFirstOfDay && styles.firstRow, row.isLastOfDay && styles.lastRow]}>
        {!row.isFirstOfDay && <Divider />}
        {listing ? (
          <ListingSummaryRow listing={listing} {...content} />
        ) : (
          <ListRow title={t('property.untitled')} {...content} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dayHeader: { paddingBottom: spacing.sm },
  row: {
    // Cancels the gap that `ResourceList` puts between items.
    marginBottom: -spacing.md,
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
