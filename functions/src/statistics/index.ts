import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createStatisticsFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
