import { randomUUID } from 'node:crypto';

import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { EMPTY_CLIENT_CONTENT } from '@/domain/clients/client';
import { AppError } from '@/domain/errors';
import type { claimLeadContract } from '@/domain/leads/contracts';
import { toNeeds } from '@/domain/leads/intent';
import { getLeadStatus, type Lead } from '@/domain/leads/lead';
import { buildClientName, mergeNeeds } from '@/domain/leads/prospectClient';
import { maskPhone } from '@/domain/phone';

import { findChatClient } from '../chats/chatRecords';
import { findClientByPhone, writePhone } from '../contacts/phones';
import {
  addTimestamp,
  buildDocument,
  readDocument,
  readRecord,
  requireOwnRecord,
  type TransactionContext,
} from '../core/records';
import type { Dependencies } from '../dependencies';
import { getLeadClaimPath, type LeadClaim } from './leadClaims';

function assertClaimable(lead: Lead, claim: LeadClaim | undefined, nowMs: number): asserts claim is LeadClaim {
  const status = getLeadStatus(lead, nowMs);
  // The partner API fixes this message.
  if (status === 'claimed' || claim?.winningLeadId) throw new AppError('alreadyClaimed', 'already claimed');
  if (status === 'dismissed') throw new AppError('leadDismissed', `lead (${lead.id}) is dismissed`);
  if (status === 'expired' || !claim) throw new AppError('leadExpired', `lead (${lead.id}) has expired`);
}

/** Creates the prospect's client, or updates the one with the same portal user or phone. It reads, then writes. */
async function upsertClient(
  context: TransactionContext,
  { lead, claim, agent, nowMs }: { lead: Lead; claim: LeadClaim; agent: Agent; nowMs: number },
): Promise<string> {
  const { db, transaction } = context;
  const phoneOwner = claim.phone ? await findClientByPhone(context, agent.id, claim.phone) : undefined;
  const client = (await findChatClient(context, lead)) ?? phoneOwner;

  const clientId = client?.id ?? randomUUID();
  const clientRef = db.doc(`clients/${clientId}`);
  const needs = toNeeds({ ...lead, district: lead.intentDistrict });
  const contact = {
    portalUserRef: client?.portalUserRef ?? lead.portalUserRef,
    phoneMasked: client?.phoneMasked ?? null,
  };
  if (claim.phone && !phoneOwner && !contact.phoneMasked) {
    writePhone(db, transaction, { agentId: agent.id, collection: 'clients', recordId: clientId, phone: claim.phone });
    contact.phoneMasked = maskPhone(claim.phone);
  }

  if (client) {
    transaction.update(clientRef, addTimestamp({ ...mergeNeeds(client, needs), ...contact }));
  } else {
    const content = { ...EMPTY_CLIENT_CONTENT, ...needs, name: buildClientName(claim.displayName, agent.language) };
    transaction.create(
      clientRef,
      buildDocument<'clients'>(agent.id, { ...content, ...contact, source: 'lead', createdAt: nowMs }),
    );
  }
  return clientId;
}

export function claimLead(
  { db, getNowMs }: Dependencies,
  { leadId }: CallableInput<typeof claimLeadContract>,
  agent: Agent,
): Promise<{ clientId: string }> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const nowMs = getNowMs();
    const lead = await requireOwnRecord(context, 'leads', leadId, agent.id);
    if (lead.clientId) return { clientId: lead.clientId };

    const claimPath = getLeadClaimPath(lead.portalLeadId);
    const claim = await readDocument<LeadClaim>(context, claimPath);
    assertClaimable(lead, claim, nowMs);
    // The copy of an agent who has deleted their account is missing.
    const copies = await Promise.all(claim.leadIds.map((copyId) => readRecord(context, 'leads', copyId)));
    const clientId = await upsertClient(context, { lead, claim, agent, nowMs });

    transaction.update(db.doc(claimPath), { winningLeadId: leadId, displayName: null, phone: null });
    for (const { id } of copies.filter((copy) => copy !== undefined)) {
      const winnerFields = id === leadId ? { clientId, claimedAt: nowMs } : {};
      transaction.update(db.doc(`leads/${id}`), addTimestamp({ status: 'claimed', ...winnerFields }));
    }
    return { clientId };
  });
}
