import { completeDealContract } from '@/domain/deals/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { completeDeal } from './completeDeal';

export function createDealFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return { completeDeal: buildCallable(completeDealContract, completeDeal) };
}
