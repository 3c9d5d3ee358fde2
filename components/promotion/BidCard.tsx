import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing, typography } from '@/constants/tokens';
import type { Listing } from '@/domain/listings/listing';
import { getQualityScore, listQualityGains } from '@/domain/listings/quality';
import { parseFen } from '@/domain/parsing/numbers';
import { MAX_BID_FEN, MIN_BID_FEN } from '@/domain/promotions/contracts';
import { getOrderingWeight, stepBid } from '@/domain/promotions/ranking';
import { formatBidInput } from '@/domain/promotions/termsForm';
import { formatNumber } from '@/lib/format/money';
import { playSelectionHaptic } from '@/lib/haptics';
import { translateFieldError } from '@/lib/i18n/errorMessages';

import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BareInput } from '../ui/TextField';
import type { TermsForm } from './useTermsForm';

const DIGIT_WIDTH = 21;
const MIN_DIGIT_COUNT = 4;

function OrderingWeightNotice({ listing, bidFen }: { listing: Listing; bidFen: number }): ReactNode {
  const { t } = useTranslation();
  const qualityScore = getQualityScore(listing);
  const [largestGain] = listQualityGains(listing);
  const weight = formatNumber(getOrderingWeight(qualityScore, bidFen));
  const target = formatNumber(getOrderingWeight(qualityScore + (largestGain?.points ?? 0), bidFen));
  return <Notice icon="sparkles" message={t(`promotions.weight.${largestGain?.part ?? 'full'}`, { weight, target })} />;
}

export function BidCard({ listing, form }: { listing: Listing; form: TermsForm }): ReactNode {
  const { t } = useTranslation();
  const { control, bidFen, setField, lockField } = form;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'bidPerClickFen', rules: { deps: 'dailyBudgetFen' } });
  const error = translateFieldError(t, fieldState.error);

  function changeBid(direction: 1 | -1): void {
    playSelectionHaptic();
    setField('bidPerClickFen', formatBidInput(stepBid(parseFen(value) || 0, direction)));
  }

  return (
    <Card hasError={Boolean(error)}>
      <Field label={t('promotions.bid')} error={error}>
        <Row gap="sm">
          <IconButton
            icon="minus"
            size={sizes.touchTarget}
            label={t('promotions.lowerBid')}
            disabled={bidFen === MIN_BID_FEN}
            onPress={() => changeBid(-1)}
          />
          <Row fill justify="center">
            <Text variant="figure" allowFontScaling={false} style={styles.currency}>
              ¥
            </Text>
            <Row style={[styles.inputFrame, { width: Math.max(MIN_DIGIT_COUNT, value.length) * DIGIT_WIDTH }]}>
              <BareInput
                ref={ref}
                aria-label={t('promotions.bid')}
                inputMode="decimal"
                selectTextOnFocus
                allowFontScaling={false}
                value={value}
                onChangeText={onChange}
                onFocus={() => lockField('bidPerClickFen')}
                onBlur={onBlur}
                style={styles.input}
              />
            </Row>
          </Row>
          <IconButton
            icon="plus"
            variant="tinted"
            size={sizes.touchTarget}
            label={t('promotions.raiseBid')}
            disabled={bidFen === MAX_BID_FEN}
            onPress={() => changeBid(1)}
          />
        </Row>
      </Field>
      {listing.kind === 'rent' && bidFen !== undefined && <OrderingWeightNotice listing={listing} bidFen={bidFen} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  currency: { flexShrink: 0 },
  inputFrame: { flexShrink: 1 },
  input: {
    fontSize: typography.figure.fontSize,
    fontWeight: typography.figure.fontWeight,
    paddingVertical: spacing.xs,
  },
});
