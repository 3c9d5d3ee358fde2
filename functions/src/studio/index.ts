import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createStudioFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
