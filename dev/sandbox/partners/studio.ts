import { randomUUID } from 'node:crypto';

import type { TourContent } from '@/domain/studio/vrTour';
import type { PortalLiveSession } from '@/functions/src/partners/portalStudio';

import { getSandboxMediaUrl, getServiceUrl } from '../../settings';
import type { Sandbox } from '../context';
import { html, type Html } from '../html';
import { sendWebhook } from '../webhooks';
import { createWhipRouter, StreamReceiver } from '../whipServer';

const PAGE_PATH = '/studio';

function renderSession(sessionId: string, session: PortalLiveSession, receiver: StreamReceiver | undefined): Html {
  const audienceForm = html`<form method="post" action="${PAGE_PATH}/${sessionId}/audience">
    <label>Viewers <input name="viewerCount" type="number" min="0" value="86" required /></label>
    <label>Name <input name="displayName" value="看房用户2841" /></label>
    <label>Comment <input name="text" value="这套在几楼？" /></label>
    <button>Send</button>
  </form>`;
  return html`<article>
    <div>
      <h3>${session.title} <span class="tag">${session.status}</span></h3>
      <p class="muted">
        Showing ${session.shownListingId} · ${receiver?.packetCounts.video ?? 0} video packets ·
        ${receiver?.packetCounts.audio ?? 0} audio packets
      </p>
    </div>
    ${session.status === 'live' && audienceForm}
  </article>`;
}

function renderTours({ address, listings }: Sandbox, tours: Map<string, TourContent>): Html[] {
  return [...listings.values()].flatMap(({ community, vrTourId }) => {
    const tour = tours.get(vrTourId ?? '');
    if (!tour) return [];
    return html`<article>
      <div>
        <h3>${community}</h3>
        <p class="muted">${tour.rooms.map(({ name }) => name).join(' · ')} · ${tour.hotspots.length} doors</p>
      </div>
      ${tour.rooms.map((room) => html`<img src="${getSandboxMediaUrl(address, room.thumbnailUrl)}" alt="${room.name}" />`)}
    </article>`;
  });
}

/** Plays the portal's tour and live endpoints, and the audience of a stream. */
export function registerStudio(sandbox: Sandbox): void {
  const { address, router, pages, acceptVersion } = sandbox;
  const tours = new Map<string, TourContent>();
  const sessions = new Map<string, PortalLiveSession>();
  const receivers = new Map<string, StreamReceiver>();

  router.put('/portal/tours/:tourId', ({ params, path, body }, response) => {
    if (acceptVersion(path, body.version)) tours.set(params.tourId, body);
    response.json({});
  });

  router.put('/portal/live-sessions/:sessionId', async ({ params: { sessionId }, path, body }, response) => {
    if (acceptVersion(path, body.version)) sessions.set(sessionId, body);
    if (body.status === 'ended') await receivers.get(sessionId)?.closeConnection();
    response.json({});
  });

  router.post('/portal/live-sessions/:sessionId/ingests', ({ params: { sessionId } }, response) => {
    const receiver = receivers.get(sessionId) ?? new StreamReceiver();
    receivers.set(sessionId, receiver);
    const whipUrl = `${getServiceUrl(address, 'sandbox')}/whip/${sessionId}`;
    response.json({ channel: `channel-${sessionId}`, whipUrl, token: receiver.token });
  });

  router.use('/whip', createWhipRouter(receivers));

  router.get('/control/streams/:sessionId', ({ params }, response) => {
    const receiver = receivers.get(params.sessionId);
    if (receiver) response.json({ isPublishing: receiver.resourceId !== null, packetCounts: receiver.packetCounts });
    else response.status(404).json({ error: `sessionId (${params.sessionId}) has no ingest` });
  });

  router.post(`${PAGE_PATH}/:sessionId/audience`, async ({ params: { sessionId }, body }, response) => {
    const { viewerCount, displayName, text } = body;
    const reportedAt = new Date().toISOString();
    const comments = text ? [{ commentId: randomUUID(), displayName, text, sentAt: reportedAt }] : [];
    const report = { sessionId, reportedAt, viewerCount: Number(viewerCount), comments };
    const reply = await sendWebhook(address, 'portalLiveWebhook', report);
    response.redirect(`${PAGE_PATH}?notice=${encodeURIComponent(reply.status === 200 ? 'Sent' : reply.text)}`);
  });

  pages.push({
    path: PAGE_PATH,
    title: 'Live and VR',
    renderContent: () =>
      html`<h2>Live streams</h2>
        ${[...sessions].reverse().map(([id, session]) => renderSession(id, session, receivers.get(id)))}
        <h2>VR tours</h2>
        ${renderTours(sandbox, tours)}`,
  });
}
