import { importRecordsContract, previewImportContract } from '@/domain/spreadsheets/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { importRecords } from './importRecords';
import { previewImport } from './previewImport';

const LIMITS = { memory: '1GiB', timeoutSeconds: 300 } as const;

export function createSpreadsheetFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return {
    previewImport: buildCallable(previewImportContract, previewImport, LIMITS),
    importRecords: buildCallable(importRecordsContract, importRecords, LIMITS),
  };
}
