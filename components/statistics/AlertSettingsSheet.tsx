import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MIN_ALERT_SPEND_FEN,
  MONITORED_DAY_COUNT,
  OVERPRICED_PERCENT,
  PRICE_ALERT_PERCENTS,
} from '@/domain/statistics/monitoring';
import { useProfile, useSaveProfile } from '@/hooks/useProfile';
import { formatFenShort } from '@/lib/format/money';
import { formatPercent } from '@/lib/format/statistics';

import { ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { showErrorToast } from '../ui/Toast';

export function AlertSettingsSheet(sheet: Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const { priceAlertPercent } = useProfile();
  const saveProfile = useSaveProfile();
  const fixedRules = t('statistics.alerts.fixedRules', {
    percent: formatPercent(OVERPRICED_PERCENT),
    dayCount: MONITORED_DAY_COUNT,
    spend: formatFenShort(MIN_ALERT_SPEND_FEN),
  });

  return (
    <Sheet {...sheet} title={t('statistics.alerts.settings')}>
      <Field label={t('statistics.alerts.threshold')} hint={t('statistics.alerts.thresholdHint')}>
        <ChipGroup
          options={PRICE_ALERT_PERCENTS.map((value) => ({ value, label: formatPercent(value) }))}
          selectedValues={[priceAlertPercent]}
          onPress={(value) => saveProfile({ priceAlertPercent: value }).catch(showErrorToast)}
        />
      </Field>
      <Notice tone="neutral" message={fixedRules} />
    </Sheet>
  );
}
