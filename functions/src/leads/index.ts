import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createLeadFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
