import type { Intent } from '@/domain/leads/contracts';
import { getRegionName } from '@/domain/regions';

import type { AgentNotification } from '../push/notifyAgent';

const INBOX_URL = '/clients?tab=leads';
const PROSPECT_NAMES = { sale: { zh: '买家', en: 'buyer' }, rent: { zh: '租客', en: 'tenant' } };

type Search = Pick<Intent, 'kind' | 'district'>;

export function buildNewLeadNotification({ kind, district }: Search, matchCount: number): AgentNotification {
  const { zh, en } = PROSPECT_NAMES[kind];
  return {
    kind: 'leads',
    url: INBOX_URL,
    text: {
      zh: {
        title: `${getRegionName(district, 'zh')}有新${zh}`,
        body: `${matchCount > 0 ? `与你的${matchCount}套房源匹配` : '正在你的服务区域找房'}，先认领先得。`,
      },
      en: {
        title: `New ${en} in ${getRegionName(district, 'en')}`,
        body: `${matchCount > 0 ? `Matches ${matchCount} of your listings` : 'Looking in your district'}. The first claim wins.`,
      },
    },
  };
}

export function buildLeadReminder({ kind, district }: Search): AgentNotification {
  const { zh, en } = PROSPECT_NAMES[kind];
  return {
    kind: 'leads',
    url: INBOX_URL,
    text: {
      zh: { title: `${getRegionName(district, 'zh')}的${zh}还在等待`, body: '这条线索还没有人认领。' },
      en: {
        title: `A ${en} in ${getRegionName(district, 'en')} is still waiting`,
        body: 'Nobody has claimed this lead yet.',
      },
    },
  };
}
