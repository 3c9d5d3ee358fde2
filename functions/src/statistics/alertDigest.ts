import type { Language } from '@/domain/language';
import { ALERT_TYPES, type AlertCondition, type AlertType } from '@/domain/statistics/alert';

import type { AgentNotification } from '../push/notifyAgent';

const TYPE_LABELS: Record<AlertType, Record<Language, string>> = {
  spendWithoutLeads: { zh: '推广无线索', en: 'Promotions without leads' },
  noViews: { zh: '房源无浏览', en: 'Listings without views' },
  overpriced: { zh: '挂牌价偏高', en: 'Listings priced high' },
  priceChange: { zh: '区域均价波动', en: 'District price moves' },
};

export function buildAlertDigest(conditions: AlertCondition[]): AgentNotification {
  const groups = ALERT_TYPES.map((type) => ({
    ...TYPE_LABELS[type],
    count: conditions.filter((condition) => condition.type === type).length,
  })).filter(({ count }) => count > 0);

  return {
    kind: 'alerts',
    url: '/statistics/alerts',
    text: {
      zh: {
        title: `${conditions.length}条新的数据预警`,
        body: groups.map(({ zh, count }) => `${zh}${count}条`).join('，'),
      },
      en: {
        title: conditions.length === 1 ? '1 new alert' : `${conditions.length} new alerts`,
        body: groups.map(({ en, count }) => `${en}: ${count}`).join(' · '),
      },
    },
  };
}
