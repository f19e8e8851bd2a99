import { Zip, ZipDeflate } from 'fflate';
import type { Sheet } from './sheet';
import { buildWorkbookParts, WORKSHEET_PATH } from './workbook-parts';
import {
  buildRowXml,
  buildWorksheetStart,
  WORKSHEET_END,
} from './worksheet-xml';

function addZipEntry(zip: Zip, path: string): ZipDeflate {
  // Higher levels take longer and barely shrink such repetitive XML further.
  const entry = new ZipDeflate(path, { level: 2 });
  zip.add(entry);
  return entry;
}

/**
 * Compresses each batch as it arrives. write-excel-file is not used, because
 * it builds a whole worksheet in memory and blocks the event loop meanwhile.
 */
export async function writeXlsx({
  name,
  columns,
  rowBatches,
}: Sheet): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const [path, xml] of Object.entries(buildWorkbookParts(name))) {
    addZipEntry(zip, path).push(Buffer.from(xml), true);
  }

  const worksheet = addZipEntry(zip, WORKSHEET_PATH);
  worksheet.push(Buffer.from(buildWorksheetStart(columns)));
  let nextRowNumber = 2;
  for await (const rows of rowBatches) {
    const rowsXml = rows.map((cells, index) =>
      buildRowXml(columns, cells, nextRowNumber + index),
    );
    worksheet.push(Buffer.from(rowsXml.join('')));
    nextRowNumber += rows.length;
  }
  worksheet.push(Buffer.from(WORKSHEET_END), true);
  zip.end();
  return Buffer.concat(chunks);
}
