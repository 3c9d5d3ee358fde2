import { Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { Intent, Prospect } from '@/domain/leads/contracts';
import { countEvents, inferIntent } from '@/domain/leads/intent';
import { getLeadStatus, LEAD_REMINDER_DELAY_MS, type Lead } from '@/domain/leads/lead';
import type { RecordContent } from '@/domain/record';
import { DAY_MS, getShanghaiDay } from '@/domain/time';

import { buildDocument, readDocument, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { notifyAgent } from '../push/notifyAgent';
import { incrementStats } from '../statistics/incrementStats';
import { findRecipients, type Recipient } from './findRecipients';
import { getLeadClaimPath, getLeadId, type LeadClaim } from './leadClaims';
import { buildNewLeadNotification } from './leadNotifications';

const CLAIM_RETENTION_MS = 14 * DAY_MS;

type SharedLeadContent = Omit<RecordContent<Lead>, 'matchedListingIds'>;

function buildLeadContent(prospect: Prospect, intent: Intent, nowMs: number): SharedLeadContent {
  // A portal clock that runs ahead must not extend the time to claim.
  const pushedAt = Math.min(prospect.pushedAt, nowMs);
  return {
    portalLeadId: prospect.portalLeadId,
    portalUserRef: prospect.portalUserRef,
    kind: intent.kind,
    intentDistrict: intent.district,
    budgetMin: intent.budgetMin,
    budgetMax: intent.budgetMax,
    rooms: intent.rooms || null,
    status: getLeadStatus({ status: 'new', pushedAt }, nowMs),
    pushedAt,
    remindAt: pushedAt + LEAD_REMINDER_DELAY_MS,
    hasPhone: Boolean(prospect.phone),
    clientId: null,
    claimedAt: null,
    ...(prospect.events?.length ? { eventCounts: countEvents(prospect.events) } : {}),
  };
}

function writeLead(
  { db, transaction }: TransactionContext,
  content: SharedLeadContent,
  { agentId, matchedListingIds }: Recipient,
  nowMs: number,
): void {
  const leadRef = db.doc(`leads/${getLeadId(content.portalLeadId, agentId)}`);
  transaction.create(leadRef, buildDocument<'leads'>(agentId, { ...content, matchedListingIds }));
  // No screen shows this field, so `updatedAt` stays unchanged.
  transaction.update(db.doc(`agents/${agentId}`), { lastLeadOfferedAt: nowMs });
  const byListing = Object.fromEntries(matchedListingIds.map((listingId) => [listingId, { leads: 1 }]));
  incrementStats(db, transaction, { agentId, day: getShanghaiDay(nowMs), byListing, totals: { leads: 1 } });
}

/** Offers a prospect to the best placed agents. A redelivery changes nothing and gets the same reply. */
export async function receiveProspect(dependencies: Dependencies, prospect: Prospect): Promise<{ agentCount: number }> {
  const { db, getNowMs } = dependencies;
  const nowMs = getNowMs();
  const intent = prospect.intent ?? inferIntent(prospect);
  if (!intent) throw new AppError('invalidInput', 'intent: required when events is missing or empty');
  // The claim document of such a prospect may have been deleted, so a redelivery would not be recognised.
  if (nowMs - prospect.pushedAt >= CLAIM_RETENTION_MS) return { agentCount: 0 };

  const content = buildLeadContent(prospect, intent, nowMs);
  const recipients = await findRecipients(db, intent);
  const claimPath = getLeadClaimPath(prospect.portalLeadId);
  const claim: LeadClaim = {
    leadIds: recipients.map(({ agentId }) => getLeadId(prospect.portalLeadId, agentId)),
    winningLeadId: null,
    displayName: prospect.displayName ?? null,
    phone: prospect.phone || null,
  };

  const existingClaim = await db.runTransaction(async (transaction) => {
    const storedClaim = await readDocument<LeadClaim>({ db, transaction }, claimPath);
    if (storedClaim) return storedClaim;
    transaction.create(db.doc(claimPath), { ...claim, deleteAt: Timestamp.fromMillis(nowMs + CLAIM_RETENTION_MS) });
    for (const recipient of recipients) writeLead({ db, transaction }, content, recipient, nowMs);
    return null;
  });

  if (!existingClaim && content.status === 'new') {
    await Promise.all(
      recipients.map(({ agentId, matchedListingIds }) =>
        notifyAgent(dependencies, agentId, buildNewLeadNotification(intent, matchedListingIds.length)),
      ),
    );
  }
  return { agentCount: (existingClaim ?? claim).leadIds.length };
}
