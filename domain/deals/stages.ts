import type { Day } from '../time';
import { DEAL_STAGES, isOpenStage, OPEN_DEAL_STAGES, type Deal, type DealStage, type OpenDealStage } from './deal';

type DealProgress = Pick<Deal, 'kind' | 'hasLoan' | 'stage'>;

export function isStageBefore(stage: DealStage, otherStage: DealStage): boolean {
  return DEAL_STAGES.indexOf(stage) < DEAL_STAGES.indexOf(otherStage);
}

/** Lists the stages before `done`. A rental skips loan and transfer, and a cash sale skips loan. */
export function listDealStages({ kind, hasLoan }: Pick<Deal, 'kind' | 'hasLoan'>): OpenDealStage[] {
  if (kind === 'rent') return ['deposit', 'contract', 'handover'];
  return OPEN_DEAL_STAGES.filter((stage) => hasLoan || stage !== 'loan');
}

export function getNextStage(deal: DealProgress): OpenDealStage | 'done' {
  return listDealStages(deal).find((stage) => isStageBefore(deal.stage, stage)) ?? 'done';
}

/** Returns undefined at the first stage, and for `done` and `cancelled`, which are final. */
export function getPreviousStage(deal: DealProgress): OpenDealStage | undefined {
  if (!isOpenStage(deal.stage)) return undefined;
  return listDealStages(deal).findLast((stage) => isStageBefore(stage, deal.stage));
}

/** Returns `dates` for a deal that leaves its stage forwards: that stage took place on `today` at the latest. */
export function getDatesAfterStage({ stage, dates }: Pick<Deal, 'stage' | 'dates'>, today: Day): Deal['dates'] {
  if (!isOpenStage(stage)) return dates;
  const plannedDay = dates[stage];
  return { ...dates, [stage]: plannedDay && plannedDay < today ? plannedDay : today };
}
