import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createChatFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
