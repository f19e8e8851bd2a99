import { ApiError, DAY_MS, MINUTE_MS } from '@wardtally/domain';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { createFileError } from './errors';
import { formatMinutes, MINUTES_PER_DAY } from './parse-time';
import { unpackWorkbook } from './unpack-workbook';

// A time cell is read as an offset from day 0 of one of Excel's two date systems.
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const MIN_DATE_CELL_MS = Date.UTC(1905, 0, 1);

export interface Sheet {
  name: string;
  rows: string[][];
}

function formatDateCell(cell: Date): string {
  // Cells are fractions of a day, so 07:02 can be read as 07:01:59.999.
  const cellMs = Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS;
  const [date, time] = new Date(cellMs).toISOString().slice(0, 16).split('T');
  if (cellMs >= MIN_DATE_CELL_MS) {
    return time === '00:00' ? date : `${date} ${time}`;
  }
  const epochMs = cellMs >= EPOCH_1904_MS ? EPOCH_1904_MS : EPOCH_1900_MS;
  // A formula such as start + 12 h can exceed a day while it shows only a time.
  const extraDays = Math.ceil((cellMs - epochMs) / DAY_MS) - 1;
  return extraDays > 0 ? `${time}+${extraDays}` : time;
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) {
    return formatDateCell(cell);
  }
  // The reader returns a time with a custom format such as "hhmm" as a number.
  if (typeof cell === 'number' && cell > 0 && cell < 1) {
    return formatMinutes(Math.round(cell * MINUTES_PER_DAY));
  }
  return String(cell ?? '');
}

/** Returns every sheet, with its cells as the text that a CSV file would hold. */
export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    // Repacked, so that the reader gets exactly the parts that passed the limits.
    const archive = zipSync(unpackWorkbook(content), { level: 0 });
    const sheets = await readExcelFile(Buffer.from(archive));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(cells => cells.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createFileError(
          'This file is damaged or is not an xlsx workbook. Save it again as xlsx or CSV.',
        );
  }
}
