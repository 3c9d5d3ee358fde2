import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createCallFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
