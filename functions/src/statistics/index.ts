import { requestMarketStatsContract } from '@/domain/statistics/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { pullMarketStats, requestMarketStats } from './pullMarketStats';
import { raiseAlerts } from './raiseAlerts';

export function createStatisticsFunctions({ buildCallable, buildJob }: FunctionBuilders): CloudFunctions {
  return {
    pullMarketStats: buildJob('0 5 * * *', pullMarketStats),
    requestMarketStats: buildCallable(requestMarketStatsContract, requestMarketStats),
    raiseAlerts: buildJob('30 8 * * *', raiseAlerts),
  };
}
