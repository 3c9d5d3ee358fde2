import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createPromotionFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
