import type { CloudFunctions, FunctionBuilders } from '../core/builders';

export function createSpreadsheetFunctions(_builders: FunctionBuilders): CloudFunctions {
  return {};
}
