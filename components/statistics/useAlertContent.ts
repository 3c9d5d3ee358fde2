import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/tokens';
import { getRegionName } from '@/domain/regions';
import { getPremiumPercent, MONITORED_DAY_COUNT } from '@/domain/statistics/monitoring';
import type { OpenAlert } from '@/hooks/useAlerts';
import { formatListingName } from '@/lib/format/listing';
import { formatFenShort, formatPricePerM2 } from '@/lib/format/money';
import { formatMonth, formatPercent } from '@/lib/format/statistics';
import { useLanguage } from '@/lib/i18n';

import type { IconName } from '../ui/Icon';

const APPEARANCES = {
  spendWithoutLeads: { icon: 'megaphone', tone: 'accent' },
  noViews: { icon: 'eyeOff', tone: 'warning' },
  overpriced: { icon: 'tag', tone: 'warning' },
  priceRise: { icon: 'trendingUp', tone: 'info' },
  priceFall: { icon: 'trendingDown', tone: 'info' },
} as const;

interface AlertContent {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  /** The next step, which `actionLabel` and `href` lead to. */
  advice: string;
  actionLabel: string;
  href: Href;
}

export function useAlertContent({ condition, listing, isPromoted }: OpenAlert): AlertContent {
  const { t } = useTranslation();
  const language = useLanguage();

  function buildContent(key: keyof typeof APPEARANCES, href: Href, values: object = {}): AlertContent {
    const replace = {
      ...values,
      dayCount: MONITORED_DAY_COUNT,
      listing: listing && formatListingName(listing, language),
      ...('district' in condition && {
        district: getRegionName(condition.district, language),
        average: formatPricePerM2(condition.districtAverage, language),
      }),
    };
    return {
      ...APPEARANCES[key],
      title: t(`statistics.alerts.${key}.title`, { replace }),
      summary: t(`statistics.alerts.${key}.summary`, { replace }),
      advice: t(`statistics.alerts.${key}.advice`),
      actionLabel: t(`statistics.alerts.${key}.action`),
      href,
    };
  }

  switch (condition.type) {
    case 'spendWithoutLeads':
      return buildContent('spendWithoutLeads', `/promotions/setup?listingId=${condition.listingId}`, {
        spend: formatFenShort(condition.spendFen),
      });
    case 'noViews':
      return {
        ...buildContent('noViews', `/promotions/setup?listingId=${condition.listingId}`),
        ...(isPromoted && {
          advice: t('statistics.alerts.noViews.promotedAdvice'),
          actionLabel: t('statistics.alerts.spendWithoutLeads.action'),
        }),
      };
    case 'overpriced':
      return buildContent('overpriced', `/listings/${condition.listingId}`, {
        percent: listing && formatPercent(getPremiumPercent(listing, condition.districtAverage)),
      });
    case 'priceChange': {
      const { district, kind, month, changePercent } = condition;
      return buildContent(
        changePercent > 0 ? 'priceRise' : 'priceFall',
        `/statistics?region=${district}&kind=${kind}`,
        {
          subject: t(`statistics.alerts.priceSubjects.${kind}`),
          percent: formatPercent(changePercent),
          month: formatMonth(month, 'monthWithYear', language),
        },
      );
    }
  }
}
