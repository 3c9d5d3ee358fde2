import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createStoreFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
