import type { Sheet } from './sheet';
import { writeCsv } from './write-csv';
import { writeXlsx } from './write-xlsx';

export function writeSheet(
  sheet: Sheet,
  format: 'csv' | 'xlsx',
): Promise<Buffer> {
  return format === 'csv' ? writeCsv(sheet) : writeXlsx(sheet);
}
