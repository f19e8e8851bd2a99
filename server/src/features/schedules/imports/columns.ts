import { createFileError, quoteCell } from './errors';
import { toLookupKey } from './words';

/** In the order of the template. */
export const COLUMN_LABELS = {
  trainee: 'Trainee',
  date: 'Date',
  start: 'Start',
  end: 'End',
  location: 'Location',
  endDate: 'End date',
  type: 'Type',
};
export type Column = keyof typeof COLUMN_LABELS;

export const REQUIRED_COLUMNS: Column[] = [
  'trainee',
  'date',
  'start',
  'end',
  'location',
];

/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROWS = 100;
const HEADER_SEARCH_COLUMNS = 1000;

/** The lookup keys of each column's headings, in order of preference. */
const HEADING_KEYS: Record<Column, string[]> = {
  trainee: ['trainee', 'traineeemail', 'traineename', 'resident'],
  date: ['date', 'startdate'],
  start: ['start', 'starttime'],
  end: ['end', 'endtime'],
  location: ['location'],
  endDate: ['enddate', 'enddateoptional'],
  type: ['type', 'typeoptional'],
};

export interface Header {
  rowIndex: number;
  /** The lookup key of each cell in the row. */
  keys: string[];
  missingColumns: Column[];
}

/** Returns the first row with the most required columns; it may lack some or all. */
export function findHeader(rows: readonly string[][]): Header {
  let best: Header = {
    rowIndex: 0,
    keys: [],
    missingColumns: REQUIRED_COLUMNS,
  };
  rows.slice(0, HEADER_SEARCH_ROWS).forEach((cells, rowIndex) => {
    const keys = cells.slice(0, HEADER_SEARCH_COLUMNS).map(toLookupKey);
    const missingColumns = REQUIRED_COLUMNS.filter(
      column => !HEADING_KEYS[column].some(key => keys.includes(key)),
    );
    if (missingColumns.length < best.missingColumns.length) {
      best = { rowIndex, keys, missingColumns };
    }
  });
  return best;
}

/** Orders the more complete header first. */
export function compareHeaders(
  first: { header: Header },
  second: { header: Header },
): number {
  return (
    first.header.missingColumns.length - second.header.missingColumns.length
  );
}

export function assertHeaderComplete({
  rowIndex,
  missingColumns,
}: Header): void {
  if (missingColumns.length === 0) {
    return;
  }
  const labels = missingColumns.map(column => COLUMN_LABELS[column]).join(', ');
  throw createFileError(
    missingColumns.length === REQUIRED_COLUMNS.length
      ? `No row has the headings ${labels}. Start from the template, and save it as xlsx or CSV UTF-8.`
      : `The headings in row ${rowIndex + 1} lack ${labels}. Compare the file with the template.`,
  );
}

/** Returns -1 if the header does not have `column`. */
export function findColumnIndex(
  { keys, rowIndex }: Header,
  column: Column,
): number {
  const key = HEADING_KEYS[column].find(candidate => keys.includes(candidate));
  if (key === undefined) {
    return -1;
  }
  if (keys.indexOf(key) !== keys.lastIndexOf(key)) {
    throw createFileError(
      `Row ${rowIndex + 1} has more than one ${quoteCell(COLUMN_LABELS[column])} column. Keep only one.`,
    );
  }
  return keys.indexOf(key);
}
