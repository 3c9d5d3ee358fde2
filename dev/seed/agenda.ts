import type { FollowUp } from '@/domain/clients/client';
import { DAY_MS, getDayStartMs, getShanghaiDay, HOUR_MS } from '@/domain/time';
import { addTimestamp } from '@/functions/src/core/records';

import { DEMO_AGENTS } from './agents';
import { writeRecord, type SeedContext } from './context';

/** Days from today, and the hour in Shanghai. */
type RelativeTime = [dayOffset: number, hour: number];
type FollowUpRow = [clientId: string, type: FollowUp['type'], time: RelativeTime, text: string, durationSec?: number];
type ViewingRow = [clientId: string, listingIds: string[], time: RelativeTime, feedback?: string];

const COLLEAGUE_IDS_BY_CLIENT: Record<string, string> = {
  'ms-shen': DEMO_AGENTS.wangLei.id,
  'mr-ma': DEMO_AGENTS.wangLei.id,
  'mr-feng': DEMO_AGENTS.liNa.id,
};

const FOLLOW_UPS: FollowUpRow[] = [
  ['mr-zhou', 'note', [-3, 10], '银行已预批贷款500万'],
  ['mr-zhou', 'call', [-1, 16.5], '想要高楼层，离地铁近', 252],
  ['ms-lin', 'call', [-2, 11], '希望业主再让10万，家具留下', 388],
  ['mr-xu', 'call', [-4, 18], '月底前要入住，可以押一付三', 146],
  ['mr-he', 'call', [-12, 15], '等自己的老房子卖掉再定', 205],
  ['ms-tang', 'visit', [-20, 14], '到店核对材料'],
  ['mr-luo', 'call', [-26, 10.5], '已经通过朋友买了', 64],
  ['ms-shen', 'call', [-2, 14], '约了业主面谈', 171],
  ['mr-ma', 'call', [-6, 19], '只考虑次新小区', 98],
  ['mr-feng', 'visit', [-3, 10], '到店了解闵行的两房'],
];

const VIEWINGS: ViewingRow[] = [
  ['ms-lin', ['plane-tree-court'], [-6, 10], '喜欢采光和地段，觉得厨房偏小'],
  ['mr-zhou', ['riverside-garden'], [0, 14.5]],
  ['mr-zhou', ['century-court', 'park-mansion'], [2, 10]],
  ['mr-feng', ['spring-city'], [1, 15]],
];

const NEXT_FOLLOW_UPS: Record<string, RelativeTime> = {
  'ms-lin': [-1, 10],
  'ms-gao': [1, 10],
  'mr-he': [3, 16],
  'mr-ma': [1, 11],
};

function getAgentId(clientId: string): string {
  return COLLEAGUE_IDS_BY_CLIENT[clientId] ?? DEMO_AGENTS.chenJing.id;
}

export async function seedAgenda(context: SeedContext): Promise<void> {
  const todayStartMs = getDayStartMs(getShanghaiDay(context.getNowMs()));

  function toEpochMs([dayOffset, hour]: RelativeTime): number {
    return todayStartMs + dayOffset * DAY_MS + hour * HOUR_MS;
  }

  for (const [clientId, time] of Object.entries(NEXT_FOLLOW_UPS)) {
    await context.db.doc(`clients/${clientId}`).update(addTimestamp({ nextFollowUpAt: toEpochMs(time) }));
  }
  for (const [index, [clientId, type, time, text, durationSec = null]] of FOLLOW_UPS.entries()) {
    const key = { id: `follow-up-${index}`, agentId: getAgentId(clientId) };
    await writeRecord(context, 'followUps', key, { clientId, type, at: toEpochMs(time), text, durationSec });
  }
  for (const [index, [clientId, listingIds, time, feedback = '']] of VIEWINGS.entries()) {
    const key = { id: `viewing-${index}`, agentId: getAgentId(clientId) };
    const status = feedback ? 'done' : 'scheduled';
    await writeRecord(context, 'viewings', key, { clientId, listingIds, startAt: toEpochMs(time), status, feedback });
  }
}
