import type { Cell } from '@/domain/spreadsheets/column';
import { buildWorkbook, XLSX_MIME_TYPE } from '@/domain/spreadsheets/workbook';
import { useServices } from '@/lib/services/context';

/** Returns a function that opens the share sheet with `rows` as `<fileStem>.xlsx`. */
export function useShareWorkbook(): (fileStem: string, rows: Cell[][]) => Promise<void> {
  const { deviceFiles, shareFile } = useServices();
  return async (fileStem, rows) =>
    shareFile(await deviceFiles.writeTemporaryFile(`${fileStem}.xlsx`, buildWorkbook(rows)), XLSX_MIME_TYPE);
}
