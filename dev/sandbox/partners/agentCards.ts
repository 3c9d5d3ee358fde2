import type { PublicProfile } from '@/domain/agents/card';
import { getRegionName } from '@/domain/regions';

import { getSandboxMediaUrl, type BackendAddress } from '../../settings';
import type { Sandbox } from '../context';
import { html, type Html } from '../html';

function renderCard(address: BackendAddress, agentId: string, card: PublicProfile): Html {
  const districtNames = card.districts.map((district) => getRegionName(district, 'zh')).join('、');
  const contactLinks = html`<a href="/chats?agentId=${agentId}">Chat</a> <a href="/phone?agentId=${agentId}">Call</a>`;
  return html`<article>
    ${card.photoUrl && html`<img src="${getSandboxMediaUrl(address, card.photoUrl)}" alt="" />`}
    <div>
      <h3>${card.name}</h3>
      <p class="muted">${[card.storeName, districtNames, card.licenseNumber].filter(Boolean).join(' · ')}</p>
      <p>${card.introduction}</p>
    </div>
    ${card.contactVisible ? contactLinks : html`<span class="muted">Contact is switched off</span>`}
  </article>`;
}

/** Plays the portal's agent cards. */
export function registerAgentCards({ router, pages, address, agentCards, acceptVersion }: Sandbox): void {
  router.put('/portal/agents/:agentId', ({ params, path, body }, response) => {
    if (acceptVersion(path, body.version)) agentCards.set(params.agentId, body);
    response.json({});
  });

  router.delete('/portal/agents/:agentId', ({ params, path, body }, response) => {
    if (acceptVersion(path, body.version)) agentCards.delete(params.agentId);
    response.json({});
  });

  pages.push({
    path: '/agents',
    title: 'Agent cards',
    renderContent: () =>
      html`<h2>Agent cards</h2>
        ${[...agentCards].map(([agentId, card]) => renderCard(address, agentId, card))}`,
  });
}
