import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createWalletFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
