import { stringify, type Options } from 'csv-stringify/sync';
import type { Sheet } from './sheet';

const OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Spreadsheets can take these as the end of a cell, depending on the locale.
  quoted_match: /[\r\n;\t]/,
};

export async function writeCsv({
  columns,
  rowBatches,
}: Sheet): Promise<Buffer> {
  const headers = columns.map(column => column.header);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  const chunks = [Buffer.from(stringify([headers], { ...OPTIONS, bom: true }))];
  for await (const rows of rowBatches) {
    chunks.push(Buffer.from(stringify(rows, OPTIONS)));
  }
  return Buffer.concat(chunks);
}
