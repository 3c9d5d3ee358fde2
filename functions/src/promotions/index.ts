import {
  clickBatchSchema,
  getBidThresholdContract,
  setPromotionStatusContract,
  startPromotionContract,
  updatePromotionContract,
} from '@/domain/promotions/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { getBidThreshold, setPromotionStatus, startPromotion, updatePromotion } from './callables';
import { ClickProcessor } from './clickProcessor';
import { refreshRankBands, rollOverPromotions } from './jobs';
import { processPromotion } from './triggers';

export function createPromotionFunctions(builders: FunctionBuilders): CloudFunctions {
  const { buildCallable, buildJob, buildTrigger, buildWebhook } = builders;
  let clickProcessor: ClickProcessor | undefined;

  return {
    startPromotion: buildCallable(startPromotionContract, startPromotion),
    updatePromotion: buildCallable(updatePromotionContract, updatePromotion),
    setPromotionStatus: buildCallable(setPromotionStatusContract, setPromotionStatus),
    getBidThreshold: buildCallable(getBidThresholdContract, getBidThreshold),
    portalClickWebhook: buildWebhook('portal', clickBatchSchema, (dependencies, { clicks }) => {
      clickProcessor ??= new ClickProcessor(dependencies);
      return clickProcessor.processClicks(clicks);
    }),
    processPromotion: buildTrigger('promotions', processPromotion),
    rollOverPromotions: buildJob('0 0 * * *', rollOverPromotions),
    refreshRankBands: buildJob('30 * * * *', refreshRankBands),
  };
}
