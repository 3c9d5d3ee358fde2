import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { isReportableDay, mergeViewTotals, VIEW_RETENTION_DAYS, type ViewReport } from '@/domain/listings/views';
import { recordIdSchema } from '@/domain/schemas';
import { getDailyStatsId } from '@/domain/statistics/counters';
import { addDays, getDayStartMs, getShanghaiDay } from '@/domain/time';

import { processPages, splitIntoChunks } from '../core/batches';
import { readDocument, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { incrementStats, MAX_LISTINGS_PER_INCREMENT } from '../statistics/incrementStats';

type ReportedTotals = ViewReport['listings'];

/** Leaves out unknown listings, so that they do not fail the others. */
async function groupByAgent(db: Firestore, reportedTotals: ReportedTotals): Promise<Map<string, ReportedTotals>> {
  const totalsByAgent = new Map<string, ReportedTotals>();
  const validTotals = reportedTotals.filter(({ listingId }) => recordIdSchema.safeParse(listingId).success);
  if (validTotals.length === 0) return totalsByAgent;

  const refs = validTotals.map(({ listingId }) => db.doc(`listings/${listingId}`));
  const snapshots = await db.getAll(...refs, { fieldMask: ['agentId'] });
  for (const [index, total] of validTotals.entries()) {
    const agentId: string | undefined = snapshots[index]?.get('agentId');
    if (agentId) totalsByAgent.set(agentId, [...(totalsByAgent.get(agentId) ?? []), total]);
  }
  return totalsByAgent;
}

function recordAgentViews(db: Firestore, agentId: string, { day, listings }: ViewReport): Promise<void> {
  const path = `viewTotals/${getDailyStatsId(agentId, day)}`;
  return db.runTransaction(async (transaction) => {
    const [agent, stored] = await Promise.all([
      readRecord({ db, transaction }, 'agents', agentId),
      readDocument<{ totals: Record<string, number> }>({ db, transaction }, path),
    ]);
    const { totals, increments } = mergeViewTotals(stored?.totals ?? {}, listings);
    if (!agent || Object.keys(increments).length === 0) return;

    const deleteAt = Timestamp.fromMillis(getDayStartMs(addDays(day, VIEW_RETENTION_DAYS)));
    transaction.set(db.doc(path), { agentId, totals, deleteAt });
    incrementStats(db, transaction, { agentId, day, byListing: increments });
  });
}

export async function recordViews({ db, getNowMs }: Dependencies, { day, listings }: ViewReport): Promise<void> {
  if (!isReportableDay(day, getShanghaiDay(getNowMs()))) {
    throw new AppError('invalidInput', `day (${day}) must be within the last ${VIEW_RETENTION_DAYS} days`);
  }
  const totalsByAgent = await groupByAgent(db, listings);
  await processPages([[...totalsByAgent]], async ([agentId, totals]) => {
    for (const chunk of splitIntoChunks(totals, MAX_LISTINGS_PER_INCREMENT)) {
      await recordAgentViews(db, agentId, { day, listings: chunk });
    }
  });
}
