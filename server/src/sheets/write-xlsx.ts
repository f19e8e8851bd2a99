import { constants, deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough } from 'fflate';
import type { Sheet } from './sheet';
import { buildWorkbookParts, WORKSHEET_PATH } from './workbook-parts';
import {
  buildRowXml,
  buildWorksheetStart,
  WORKSHEET_END,
} from './worksheet-xml';

const DEFLATE_METHOD = 8;

/** Compresses with Node's zlib, which is faster than fflate's own ZipDeflate. */
class ZlibZipEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    // A sync flush ends on a byte boundary, so the chunks form one stream.
    const compressed = deflateRawSync(chunk, {
      level: constants.Z_BEST_SPEED,
      finishFlush: isFinal ? constants.Z_FINISH : constants.Z_SYNC_FLUSH,
    });
    this.ondata(null, compressed, isFinal);
  }
}

function addZipEntry(zip: Zip, path: string): ZlibZipEntry {
  const entry = new ZlibZipEntry(path);
  zip.add(entry);
  return entry;
}

/**
 * Compresses each batch as it arrives. No library is used: write-excel-file
 * blocks the event loop while it builds a whole worksheet, and the streaming
 * writer of exceljs stores text as formula results or in an in-memory table.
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
