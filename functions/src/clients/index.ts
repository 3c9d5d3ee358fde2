import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createClientFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
