import { randomUUID } from 'node:crypto';

import { getChatId, type MessageContent } from '@/domain/chats/chat';
import type { PortalContact } from '@/domain/chats/contracts';
import type { OutboundMessage } from '@/functions/src/partners/portalMessages';

import { getSandboxMediaUrl } from '../../settings';
import { buildBuyerUrl, describeRejection, readBuyer, renderBuyerFields } from '../buyerForm';
import type { Sandbox } from '../context';
import { html, type Html } from '../html';
import { sendWebhook } from '../webhooks';

interface PortalThread {
  buyer: PortalContact;
  messagesById: Map<string, { sender: 'Agent' | 'You'; sentAt: string; content: MessageContent }>;
}

function renderContent({ address, listings }: Sandbox, content: MessageContent): Html {
  switch (content.type) {
    case 'text':
      return html`<p style="white-space: pre-wrap">${content.text}</p>`;
    case 'image':
      return html`<img src="${getSandboxMediaUrl(address, content.url)}" alt="Photo" />`;
    case 'listing':
      return html`<p>Listing: ${listings.get(content.listingId)?.community ?? 'no longer on the portal'}</p>`;
  }
}

/** The thread is a frame of its own, so that its refresh does not clear the form. */
function renderThread(sandbox: Sandbox, thread: PortalThread | undefined): Html {
  const messages = [...(thread?.messagesById.values() ?? [])];
  const rows = messages
    .sort((left, right) => right.sentAt.localeCompare(left.sentAt))
    .map(
      ({ sender, content }) =>
        html`<article>
          <span class="tag">${sender}</span>
          <div>${renderContent(sandbox, content)}</div>
        </article>`,
    );
  return html`<!doctype html><meta charset="utf-8" /><meta http-equiv="refresh" content="2" />
    <link rel="stylesheet" href="/sandbox.css" />
    ${rows.length > 0 ? rows : html`<p class="muted">No messages since the sandbox started.</p>`}`;
}

function buildBuyerContent({ address, listings }: Sandbox, form: Record<string, string>): MessageContent {
  if (form.type === 'image') {
    return { type: 'image', url: getSandboxMediaUrl(address, 'living-room-2.jpg'), width: 1200, height: 900 };
  }
  if (form.type !== 'listing') return { type: 'text', text: form.text ?? '' };
  const [listingId = 'unknown'] = [...listings].find(([, { agentId }]) => agentId === form.agentId) ?? [];
  return { type: 'listing', listingId };
}

/** Plays the portal's chat, and a buyer who uses it. */
export function registerChats(sandbox: Sandbox): void {
  const { router, pages, address, agentCards } = sandbox;
  const threads = new Map<string, PortalThread>();

  function openThread(buyer: PortalContact): PortalThread {
    const chatId = getChatId(buyer.agentId, buyer.portalUserRef);
    const thread = threads.get(chatId) ?? { buyer, messagesById: new Map() };
    threads.set(chatId, thread);
    return thread;
  }

  router.put('/portal/agents/:agentId/messages/:messageId', ({ params, body }, response) => {
    const { agentId, portalUserRef, sentAt, content }: OutboundMessage = body;
    const { messagesById } = openThread({ agentId, portalUserRef, displayName: portalUserRef });
    messagesById.set(params.messageId, { sender: 'Agent', sentAt, content });
    response.json({});
  });

  router.post('/chats/send', async ({ body }, response) => {
    const buyer = readBuyer(body);
    const portalMessageId = randomUUID();
    const message = { sentAt: new Date().toISOString(), content: buildBuyerContent(sandbox, body) };
    const rejection = describeRejection(
      await sendWebhook(address, 'portalMessageWebhook', { ...buyer, ...message, portalMessageId }),
    );
    if (!rejection) openThread(buyer).messagesById.set(portalMessageId, { ...message, sender: 'You' });
    response.redirect(buildBuyerUrl('/chats', buyer, rejection));
  });

  router.get('/chats/threads/:chatId', ({ params }, response) => {
    response.send(renderThread(sandbox, threads.get(params.chatId)).markup);
  });

  pages.push({
    path: '/chats',
    title: 'Chat',
    renderContent(query) {
      const buyer = readBuyer(query);
      const links = [...threads.values()].map(
        (thread) =>
          html`<a class="tag" href="${buildBuyerUrl('/chats', thread.buyer)}">
            ${thread.buyer.displayName} and ${agentCards.get(thread.buyer.agentId)?.name ?? thread.buyer.agentId}
          </a>`,
      );
      return html`<h2>Write to an agent as a buyer</h2>
        ${links.length > 0 && html`<p class="card">Conversations: ${links}</p>`}
        <form class="card" method="post" action="/chats/send">
          ${renderBuyerFields(sandbox, buyer)}
          <label>Message<input name="text" size="44" autofocus autocomplete="off" /></label>
          <button name="type" value="text">Send</button>
          <button name="type" value="image">Send a photo</button>
          <button name="type" value="listing">Ask about a listing</button>
        </form>
        <iframe
          title="Conversation"
          src="/chats/threads/${getChatId(buyer.agentId, buyer.portalUserRef)}"
          style="width: 100%; height: 60vh; border: 0"
        ></iframe>`;
    },
  });
}
