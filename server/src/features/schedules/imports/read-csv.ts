import { MAX_SCHEDULE_ROWS } from '@wardtally/domain';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { compareHeaders, findHeader, HEADER_SEARCH_ROWS } from './columns';
import { createFileError, createRowLimitError } from './errors';

const DELIMITERS = [',', ';', '\t'];
// Allows an empty row after every shift.
const MAX_RECORDS = HEADER_SEARCH_ROWS + 2 * MAX_SCHEDULE_ROWS;

// Empty lines are kept, so that row numbers match those of a spreadsheet.
const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
} satisfies Options;

/** Chosen by the header alone, because names and dates can contain commas. */
function findDelimiter(content: Buffer): string {
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parse(content, {
      ...CSV_OPTIONS,
      delimiter,
      to_line: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
    return { delimiter, header: findHeader(rows) };
  });
  return candidates.sort(compareHeaders)[0].delimiter;
}

export function readCsv(content: Buffer): string[][] {
  try {
    const rows = parse(content, {
      ...CSV_OPTIONS,
      delimiter: findDelimiter(content),
      to: MAX_RECORDS + 1,
    });
    if (rows.length > MAX_RECORDS) {
      throw createRowLimitError();
    }
    return rows;
  } catch (error) {
    if (error instanceof CsvError) {
      throw createFileError(
        `Row ${Number(error.records) + 1} has a stray quotation mark, or this is not a CSV or xlsx file.`,
      );
    }
    throw error;
  }
}
