import type { PushMessage } from '@/functions/src/partners/push';

import { createFakePushService } from '../../standIns/fakePushService';
import type { Sandbox } from '../context';
import { html } from '../html';

const MAX_ROW_COUNT = 10;

/** Plays the SMS relay and the push service. */
export function registerMessages({ router, pages, agentCards }: Sandbox): void {
  const codes: { phone: string; code: string }[] = [];
  const pushService = createFakePushService();

  router.post('/sms/messages', (request, response) => {
    codes.push(request.body);
    response.json({});
  });

  router.post('/push/messages', async (request, response) => {
    const { agentId, title, body, url }: PushMessage = request.body;
    await pushService.send(agentId, title, body, url);
    response.json({});
  });

  pages.push({
    path: '/',
    title: 'Codes and pushes',
    renderContent() {
      const codeRows = codes.map(
        ({ phone, code }) =>
          html`<article>
            <div>${phone}</div>
            <h3>${code}</h3>
          </article>`,
      );
      const pushRows = pushService.messages.map(
        ({ agentId, title, body }) =>
          html`<article>
            <div>
              <h3>${title}</h3>
              <p>${body}</p>
            </div>
            <span class="muted">${agentCards.get(agentId)?.name ?? agentId}</span>
          </article>`,
      );
      return html`<meta http-equiv="refresh" content="5" />
        <h2>Sign-in codes</h2>
        ${codes.length === 0 && html`<p class="muted">Ask for a code in the app, and it appears here.</p>`}
        ${codeRows.slice(-MAX_ROW_COUNT).reverse()}
        <h2>Pushes</h2>
        ${pushRows.slice(-MAX_ROW_COUNT).reverse()}`;
    },
  });
}
