import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createAccountFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
