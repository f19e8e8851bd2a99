import { MAX_SCHEDULE_ROWS } from '@wardtally/domain';
import {
  assertHeaderComplete,
  COLUMN_LABELS,
  compareHeaders,
  findColumnIndex,
  findHeader,
  type Column,
  type Header,
} from './columns';
import { createFileError, createRowLimitError, quoteCell } from './errors';
import { readCsv } from './read-csv';
import { readWorkbook, type Sheet } from './read-workbook';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

/** A cell of an absent column is the empty string. */
export type Cells = Record<Column, string>;

export interface TableRow {
  /** Counted from 1, as a spreadsheet shows it. */
  row: number;
  cells: Cells;
}

export interface Table {
  isWorkbook: boolean;
  rows: TableRow[];
}

function findScheduleSheet(
  sheets: readonly Sheet[],
): Sheet & { header: Header } {
  const [best, secondBest] = sheets
    .filter(sheet => sheet.rows.length > 0)
    .map(sheet => ({ ...sheet, header: findHeader(sheet.rows) }))
    .sort(compareHeaders);
  if (!best) {
    throw createFileError('This file is empty.');
  }
  assertHeaderComplete(best.header);
  if (secondBest?.header.missingColumns.length === 0) {
    throw createFileError(
      `The sheets ${quoteCell(best.name)} and ${quoteCell(secondBest.name)} both hold a schedule. Keep all shifts on one sheet.`,
    );
  }
  return best;
}

/** Skips empty rows, and the header where it is repeated. */
function extractRows(rows: readonly string[][], header: Header): TableRow[] {
  const columnIndexes = (Object.keys(COLUMN_LABELS) as Column[]).map(
    column => [column, findColumnIndex(header, column)] as const,
  );
  function pickCells(values: readonly string[]): Cells {
    const cells = {} as Cells;
    for (const [column, index] of columnIndexes) {
      cells[column] = (values[index] ?? '').replace(/\s+/g, ' ').trim();
    }
    return cells;
  }

  const headings = pickCells(rows[header.rowIndex]);
  const tableRows: TableRow[] = [];
  for (let index = header.rowIndex + 1; index < rows.length; index += 1) {
    const cells = pickCells(rows[index]);
    const isHeader =
      cells.date === headings.date && cells.start === headings.start;
    if (!isHeader && Object.values(cells).some(Boolean)) {
      tableRows.push({ row: index + 1, cells });
    }
    if (tableRows.length > MAX_SCHEDULE_ROWS) {
      throw createRowLimitError();
    }
  }
  return tableRows;
}

/** Reads the rows below the header of a CSV or xlsx file. */
export async function readTable(content: Buffer): Promise<Table> {
  const isWorkbook = content
    .subarray(0, ZIP_SIGNATURE.length)
    .equals(ZIP_SIGNATURE);
  const sheet = findScheduleSheet(
    isWorkbook
      ? await readWorkbook(content)
      : [{ name: '', rows: readCsv(content) }],
  );
  const rows = extractRows(sheet.rows, sheet.header);
  if (rows.length === 0) {
    throw createFileError('This file has no shifts below its headings.');
  }
  return { isWorkbook, rows };
}
