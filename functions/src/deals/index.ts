import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createDealFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
