// read-excel-file has no limits of its own: it inflates every part, and pads
// each sheet to the rectangle that ends at its farthest cell.
import { ApiError } from '@wardtally/domain';
import { Unzip, UnzipInflate } from 'fflate';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_CELL_COUNT = 4_000_000;
// Deflate expands at most 1,032-fold, which bounds the output of one chunk.
const CHUNK_BYTES = 8 * 1024;

const ROW_OR_CELL_TAG = /<(?:\w+:)?(row|c)\s[^<>]*>/g;
const REFERENCE_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)([^"']*)["']/;

function createUnpackedSizeError(): ApiError {
  return new ApiError(
    413,
    'too_large',
    'This workbook unpacks to far more than a schedule needs. Copy the shifts into a new workbook, or save them as CSV.',
  );
}

/** Converts "A" to 1 and "AA" to 27. */
function toColumnNumber(letters: string): number {
  return [...letters].reduce(
    (total, letter) => total * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** Returns NaN if a reference is malformed. */
function countPaddedCells(xml: string): number {
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [tag, name] of xml.matchAll(ROW_OR_CELL_TAG)) {
    const [, letters = '', digits = '0'] = REFERENCE_ATTRIBUTE.exec(tag) ?? [];
    lastRow = Math.max(lastRow, Number(digits));
    if (name === 'c' && !tag.endsWith('/>')) {
      lastFilledRow = lastRow;
      lastFilledColumn = Math.max(lastFilledColumn, toColumnNumber(letters));
    }
  }
  return Math.max(lastRow, lastFilledRow * lastFilledColumn);
}

/** Counts the inflated bytes, because the sizes that an archive declares can be wrong. */
function inflateParts(content: Buffer): Record<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpackedBytes = 0;
  const archive = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        parts.set(file.name, Buffer.concat(chunks));
      }
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    archive.push(content.subarray(offset, end), end >= content.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw createUnpackedSizeError();
    }
  }
  return Object.fromEntries(parts);
}

/** Returns the parts of an xlsx archive by path; throws a 413 if they are too large. */
export function unpackWorkbook(content: Buffer): Record<string, Buffer> {
  const parts = inflateParts(content);
  const cellCount = Object.values(parts)
    .filter(part => part.includes('sheetData'))
    .reduce((total, sheet) => total + countPaddedCells(sheet.toString()), 0);
  if (Number.isNaN(cellCount) || cellCount > MAX_CELL_COUNT) {
    throw createUnpackedSizeError();
  }
  return parts;
}
