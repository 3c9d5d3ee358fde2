import type { Deal, DealDateKind } from '../deals/deal';
import { FEN_PER_YUAN } from '../parsing/numbers';
import { getDayStartMs, getShanghaiDay } from '../time';
import type { ClickCharge } from '../wallet/wallet';
import { BOOLEAN_CHOICES, LISTING_KIND_CHOICES, type Names } from './choices';
import { buildChoiceColumn, buildTextColumn, type ExportColumn } from './column';

export type DealRow = Deal & { listingName: string; clientName: string };
export type ChargeRow = ClickCharge & { listingName: string };

const DEAL_STAGE_CHOICES = [
  ['deposit', ['定金', 'Deposit']],
  ['contract', ['签约', 'Contract']],
  ['loan', ['贷款', 'Loan']],
  ['transfer', ['过户', 'Transfer']],
  ['handover', ['交房', 'Handover']],
  ['done', ['已完成', 'Done']],
  ['cancelled', ['已取消', 'Cancelled']],
] as const;

const DEAL_DATE_HEADERS: [DealDateKind, Names][] = [
  ['deposit', ['定金日期', 'Deposit date']],
  ['contract', ['签约日期', 'Contract date']],
  ['loan', ['贷款日期', 'Loan date']],
  ['transfer', ['过户日期', 'Transfer date']],
  ['handover', ['交房日期', 'Handover date']],
  ['leaseStart', ['起租日期', 'Lease start']],
  ['leaseEnd', ['到期日期', 'Lease end']],
];

const CHANNEL_CHOICES = [
  ['web', ['网页', 'Web']],
  ['mobileSite', ['手机站', 'Mobile site']],
  ['app', ['App', 'App']],
] as const;

function formatClockTime(timeMs: number): string {
  return new Date(timeMs - getDayStartMs(getShanghaiDay(timeMs))).toISOString().slice(11, 19);
}

export const DEAL_COLUMNS: ExportColumn<DealRow>[] = [
  buildTextColumn<DealRow>('listingName', ['房源', 'Listing']),
  buildTextColumn<DealRow>('clientName', ['客户', 'Client']),
  buildChoiceColumn<DealRow>('kind', ['租售类型', 'Sale or rent'], LISTING_KIND_CHOICES),
  buildChoiceColumn<DealRow>('stage', ['阶段', 'Stage'], DEAL_STAGE_CHOICES),
  { headers: ['成交价(元)', 'Price (yuan)'], writeCell: ({ price }) => price },
  { headers: ['定金(元)', 'Deposit (yuan)'], writeCell: ({ deposit }) => deposit },
  { headers: ['佣金(元)', 'Commission (yuan)'], writeCell: ({ commission }) => commission },
  buildChoiceColumn<DealRow>('isCommissionReceived', ['佣金已收', 'Commission received'], BOOLEAN_CHOICES),
  ...DEAL_DATE_HEADERS.map(([kind, headers]) => ({ headers, writeCell: ({ dates }: DealRow) => dates[kind] ?? null })),
  {
    headers: ['完成日期', 'Completed'],
    writeCell: ({ completedAt }) => (completedAt ? getShanghaiDay(completedAt) : null),
  },
  buildTextColumn<DealRow>('cancelReason', ['取消原因', 'Reason cancelled']),
  buildTextColumn<DealRow>('notes', ['备注', 'Notes']),
];

export const CHARGE_COLUMNS: ExportColumn<ChargeRow>[] = [
  { headers: ['日期', 'Date'], writeCell: ({ at }) => getShanghaiDay(at) },
  { headers: ['时间', 'Time'], writeCell: ({ at }) => formatClockTime(at) },
  buildTextColumn<ChargeRow>('listingName', ['房源', 'Listing']),
  buildChoiceColumn<ChargeRow>('channel', ['渠道', 'Channel'], CHANNEL_CHOICES),
  { headers: ['扣费(元)', 'Charge (yuan)'], writeCell: ({ amountFen }) => amountFen / FEN_PER_YUAN },
  { headers: ['点击编号', 'Click id'], writeCell: ({ portalClickId }) => portalClickId },
];
