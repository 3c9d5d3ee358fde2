import { importRecordsContract, previewImportContract } from '@/domain/spreadsheets/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { importRecords } from './importRecords';
import { previewImport } from './previewImport';

/** At the default concurrency of 80, large workbooks would exhaust the memory. `readTable` checks the file's size. */
const LIMITS = { memory: '1GiB', timeoutSeconds: 300, concurrency: 2, maxBodyBytes: Infinity } as const;

export function createSpreadsheetFunctions({ buildCallable }: FunctionBuilders): CloudFunctions {
  return {
    previewImport: buildCallable(previewImportContract, previewImport, LIMITS),
    importRecords: buildCallable(importRecordsContract, importRecords, LIMITS),
  };
}
