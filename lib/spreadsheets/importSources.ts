import { getDocumentAsync } from 'expo-document-picker';

import { AppError } from '@/domain/errors';
import { MAX_FILE_BYTES, type ImportRequest } from '@/domain/spreadsheets/contracts';
import { strFromU8, strToU8 } from '@/vendor/fflate';

import type { DeviceFiles } from '../services/types';

export type ImportSource = Pick<ImportRequest, 'fileName' | 'contentBase64'>;

function assertFileSize(fileName: string, sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new AppError('spreadsheetTooLarge', `${fileName} has ${sizeBytes} bytes`);
}

/** Offers every file, because WeChat and WPS save spreadsheets under unreliable types. Returns null on cancel. */
export async function pickSpreadsheet(deviceFiles: DeviceFiles): Promise<ImportSource | null> {
  const file = (await getDocumentAsync()).assets?.[0];
  if (!file) return null;
  assertFileSize(file.name, file.size ?? 0);
  return { fileName: file.name, contentBase64: await deviceFiles.readBase64(file.uri) };
}

export function encodePastedRows(fileName: string, text: string): ImportSource {
  const bytes = strToU8(text);
  assertFileSize(fileName, bytes.length);
  return { fileName, contentBase64: btoa(strFromU8(bytes, true)) };
}
