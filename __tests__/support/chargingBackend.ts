import { ClickProcessor } from '@/functions/src/promotions/clickProcessor';

import { createIsolatedBackend } from './backend';
import { seedAdvertiser } from './promotionBackend';
import { buildClick } from './promotionBuilders';

export async function setUpCharging({ balanceFen = 10_000, ...promotionOverrides } = {}) {
  const backend = createIsolatedBackend();
  const advertiser = await seedAdvertiser(backend, { balanceFen });
  const promotionId = await advertiser.seedPromotion(promotionOverrides);
  const processor = new ClickProcessor(backend.dependencies);
  return {
    ...advertiser,
    backend,
    promotionId,
    processor,
    sendClick: (overrides = {}) => processor.processClicks([buildClick(promotionId, overrides)]),
  };
}
