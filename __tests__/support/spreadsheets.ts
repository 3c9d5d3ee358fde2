import { importRecords } from '@/functions/src/spreadsheets/importRecords';
import { previewImport } from '@/functions/src/spreadsheets/previewImport';

import { createIsolatedBackend } from './backend';

function buildRequest(recordType, content: string | Uint8Array, options = {}) {
  return { recordType, fileName: 'records', contentBase64: Buffer.from(content).toString('base64'), ...options };
}

export async function setUpImport() {
  const backend = createIsolatedBackend();
  const agent = await backend.seedAgent();
  return {
    ...backend,
    agent,
    previewFile: (recordType, content, options?) =>
      previewImport(backend.dependencies, buildRequest(recordType, content, options), agent),
    importFile: (recordType, content, options?) =>
      importRecords(backend.dependencies, buildRequest(recordType, content, options), agent),
  };
}
