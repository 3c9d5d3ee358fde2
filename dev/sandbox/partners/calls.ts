import { randomUUID } from 'node:crypto';

import { isCallActive, type CallEvent } from '@/domain/calls/call';
import type { RelayRequest } from '@/functions/src/partners/callRelay';

import { buildBuyerUrl, describeRejection, readBuyer, renderBuyerFields } from '../buyerForm';
import { SandboxRelay, type RelayedCall } from '../callRelay';
import type { Sandbox } from '../context';
import { html, type Html } from '../html';
import { sendWebhook } from '../webhooks';

const MAX_ROW_COUNT = 10;
const RINGING: CallEvent = { status: 'ringing', party: 'contact' };
const CONNECTED: CallEvent = { status: 'connected' };
const NO_ANSWER: CallEvent = { status: 'noAnswer', durationSec: 0 };

const OUTCOMES = {
  answered: { label: 'The buyer answers', events: [RINGING, CONNECTED] },
  noAnswer: { label: 'The buyer does not answer', events: [RINGING, NO_ANSWER] },
  agentNoAnswer: { label: 'The agent does not pick up', events: [NO_ANSWER] },
  failed: { label: 'The call fails', events: [{ status: 'failed', durationSec: 0 }] },
} satisfies Record<string, { label: string; events: CallEvent[] }>;

function renderCall(callId: string, { contactPhone, lastEvent }: RelayedCall): Html {
  return html`<article>
    <div>
      <h3>${contactPhone}</h3>
      <p class="muted">${lastEvent.status}${'durationSec' in lastEvent && `, ${lastEvent.durationSec} s`}</p>
    </div>
    ${
      isCallActive(lastEvent) &&
      html`<form method="post" action="/phone/calls/${callId}/hang-up"><button>Hang up</button></form>`
    }
  </article>`;
}

/** Plays the call relay, and a buyer who calls from an agent's card. */
export function registerCalls(sandbox: Sandbox): void {
  const { router, pages, address } = sandbox;
  const relay = new SandboxRelay(address);
  const outcomesByAgent = new Map<string, keyof typeof OUTCOMES>();

  function getOutcome(agentId: string): { label: string; events: CallEvent[] } {
    return OUTCOMES[outcomesByAgent.get(agentId) ?? 'answered'];
  }

  router.post('/calls/calls', ({ body }, response) => {
    const { callId, agentId, contactPhone }: RelayRequest = body;
    void relay.playCall(callId, { agentId, contactPhone }, getOutcome(agentId).events);
    response.json({});
  });

  router.post('/calls/calls/:callId/hang-up', ({ params }, response) => {
    const finalEvent = relay.endCall(params.callId);
    response.status(finalEvent ? 200 : 404).json(finalEvent ?? { error: `callId (${params.callId}) is unknown` });
  });

  router.post('/phone/outcome', ({ body }, response) => {
    const buyer = readBuyer(body);
    if (Object.hasOwn(OUTCOMES, body.outcome)) outcomesByAgent.set(buyer.agentId, body.outcome);
    response.redirect(buildBuyerUrl('/phone', buyer));
  });

  router.post('/phone/calls', async ({ body }, response) => {
    const buyer = readBuyer(body);
    const { phone, agentAction } = body;
    const reply = await sendWebhook(address, 'callIncomingWebhook', { ...buyer, phone, relayCallId: randomUUID() });
    const rejection = describeRejection(reply);
    if (!rejection) {
      const events = [agentAction === 'answers' ? CONNECTED : NO_ANSWER];
      void relay.playCall(JSON.parse(reply.text).callId, { agentId: buyer.agentId, contactPhone: phone }, events);
    }
    response.redirect(buildBuyerUrl('/phone', buyer, rejection ?? 'The agent’s phone is ringing.'));
  });

  router.post('/phone/calls/:callId/hang-up', ({ params: { callId } }, response) => {
    relay.endCall(callId);
    response.redirect(buildBuyerUrl('/phone', readBuyer({ agentId: relay.calls.get(callId)?.agentId })));
  });

  pages.push({
    path: '/phone',
    title: 'Calls',
    renderContent(query) {
      const buyer = readBuyer(query);
      const outcomeButtons = Object.entries(OUTCOMES).map(
        ([outcome, { label }]) =>
          html`<button formaction="/phone/outcome" name="outcome" value="${outcome}">${label}</button>`,
      );
      const rows = [...relay.calls]
        .filter(([, { agentId }]) => agentId === buyer.agentId)
        .map(([callId, call]) => renderCall(callId, call));
      return html`<form method="post" action="/phone/calls" style="display: block">
          <h2>Call an agent from the card</h2>
          <div class="card">
            ${renderBuyerFields(sandbox, buyer)}
            <label>Your number<input name="phone" value="13700002266" required /></label>
            <button name="agentAction" value="answers">Call, and the agent answers</button>
            <button name="agentAction" value="misses">Call, and the agent misses it</button>
          </div>
          <h2>When this agent calls</h2>
          <p>Now set to: <span class="tag">${getOutcome(buyer.agentId).label}</span></p>
          <div class="card">${outcomeButtons}</div>
        </form>
        <h2>Calls</h2>
        <p><a href="${buildBuyerUrl('/phone', buyer)}">Refresh</a></p>
        ${rows.slice(-MAX_ROW_COUNT).reverse()}`;
    },
  });
}
