import { randomUUID } from 'node:crypto';

import { getShanghaiDay } from '@/domain/time';

import { createIsolatedBackend } from './backend';
import { generatePhone, NOW_MS } from './builders';
import { buildIncomingCall, buildPortalMessage, BUYER } from './chatBuilders';
import { buildProspect } from './clientBuilders';
import { bindFunctions } from './cloudFunctions';
import { seedFullAccount } from './fullAccount';
import { buildClick } from './promotionBuilders';
import { buildAudienceBody, buildRoom } from './studioBuilders';

export const BUYER_PHONE = '13600005508';

/** One body per webhook. Each changes the account, and the buyer gives `BUYER_PHONE` wherever there is room for it. */
function buildWebhookBodies({ agents: { id: agentId }, calls, listings, liveSessions, promotions, topUps }) {
  const displayName = BUYER_PHONE;
  return {
    portalLeadWebhook: buildProspect({ phone: BUYER_PHONE, displayName }),
    portalClickWebhook: { clicks: [{ ...buildClick(promotions.id), clickedAt: new Date(NOW_MS) }] },
    portalViewsWebhook: { day: getShanghaiDay(NOW_MS), listings: [{ listingId: listings.id, views: 8 }] },
    portalMessageWebhook: buildPortalMessage(agentId, `Call ${BUYER_PHONE}`, { displayName }),
    portalLiveWebhook: buildAudienceBody(liveSessions.id, 12, [`Call ${BUYER_PHONE}`]),
    callIncomingWebhook: buildIncomingCall(agentId, { portalUserRef: 'U-2', phone: BUYER_PHONE, displayName }),
    callStatusWebhook: { callId: calls.id, status: 'ended', durationSec: 65 },
    paymentWebhook: { topUpId: topUps.id, payRef: topUps.payRef, amountFen: topUps.amountFen, status: 'paid' },
  };
}

/** Schemas ignore unknown fields, so one input serves every callable that names a record. */
function buildCallableInput(records) {
  return {
    agentId: records.agents.id,
    callId: records.calls.id,
    chatId: records.chats.id,
    clientId: records.clients.id,
    dealId: records.deals.id,
    leadId: records.leads.id,
    listingId: records.listings.id,
    messageId: records.messages.id,
    promotionId: records.promotions.id,
    sessionId: records.liveSessions.id,
    topUpId: records.topUps.id,
    tourId: records.vrTours.id,
    collection: 'clients',
    recordId: records.clients.id,
    phone: generatePhone(),
    status: 'paused',
    amountFen: records.topUps.amountFen,
    bidPerClickFen: 300,
    dailyBudgetFen: 1000,
    endDate: '2027-01-31',
    rooms: [buildRoom()],
    hotspots: [],
  };
}

/** Seeds a full account in an isolated project, with a pending top-up, a ringing call and a live session. */
export async function setUpActiveAccount() {
  const backend = createIsolatedBackend();
  const { db, dependencies } = backend;
  const agentPhone = generatePhone();
  const agent = await backend.seedAgent({ phone: agentPhone });
  const records = await seedFullAccount(backend, agent);
  await db
    .batch()
    .update(db.doc(`clients/${records.clients.id}`), { portalUserRef: BUYER.portalUserRef })
    .update(db.doc(`topUps/${records.topUps.id}`), { status: 'pending' })
    .update(db.doc(`liveSessions/${records.liveSessions.id}`), {
      status: 'live',
      channel: randomUUID(),
      heartbeatAt: NOW_MS,
    })
    .commit();
  return {
    ...backend,
    ...bindFunctions(dependencies),
    agent,
    agentPhone,
    records,
    webhookBodies: buildWebhookBodies(records),
    callableInput: buildCallableInput(records),
  };
}
