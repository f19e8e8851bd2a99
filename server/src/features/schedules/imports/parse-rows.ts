import { randomUUID } from 'node:crypto';
import {
  ApiError,
  countDaysBetween,
  HOUR_TYPES,
  type DateOrder,
  type DraftShift,
  type HourType,
  type ScheduleDraft,
  type ScheduleProblem,
  type ShiftFields,
} from '@wardtally/domain';
import type { ShiftTimeConverter } from '../shift-time-converter';
import { COLUMN_LABELS, REQUIRED_COLUMNS, type Column } from './columns';
import { createRowError, quoteCell } from './errors';
import type { NameResolver } from './name-resolvers';
import { parseDate } from './parse-date';
import { formatMinutes, MINUTES_PER_DAY, parseTime } from './parse-time';
import type { Cells, TableRow } from './read-table';
import { toLookupKey } from './words';

const MAX_YEARS_FROM_TODAY = 5;
const TYPES_BY_KEY = new Map(HOUR_TYPES.map(type => [toLookupKey(type), type]));

interface RowContext {
  dateOrder: DateOrder;
  today: string;
  converter: ShiftTimeConverter;
  trainees: NameResolver;
  locations: NameResolver;
}

function createCellError(
  cells: Cells,
  column: Column,
  reason: string,
): ApiError {
  return createRowError(
    `${COLUMN_LABELS[column]} ${quoteCell(cells[column])} ${reason}`,
  );
}

function readDate(
  cells: Cells,
  column: Column,
  { dateOrder, today }: RowContext,
): string {
  const date = parseDate(cells[column])[dateOrder];
  if (!date) {
    throw createCellError(
      cells,
      column,
      'is not a date with a day, month and year. Write it like 2027-01-31.',
    );
  }
  if (Math.abs(countDaysBetween(today, date)) > MAX_YEARS_FROM_TODAY * 366) {
    throw createCellError(
      cells,
      column,
      `is more than ${MAX_YEARS_FROM_TODAY} years from today. Check the year.`,
    );
  }
  return date;
}

function readMinutes(cells: Cells, column: Column): number {
  const minutes = parseTime(cells[column]);
  if (minutes === undefined) {
    throw createCellError(
      cells,
      column,
      'is not a clear time of day. Write it like 07:00, 0700 or 7:00 AM.',
    );
  }
  return minutes;
}

function readType(cells: Cells): HourType {
  const type = cells.type
    ? TYPES_BY_KEY.get(toLookupKey(cells.type))
    : 'clinical';
  if (!type) {
    throw createCellError(
      cells,
      'type',
      'is not Clinical, Moonlighting or At-home call.',
    );
  }
  return type;
}

function countDaysToEnd(
  date: string,
  endDate: string,
  endMinutes: number,
): number {
  // 24:00 on the end date is 00:00 on the date after it.
  return (
    countDaysBetween(date, endDate) + (endMinutes === MINUTES_PER_DAY ? 1 : 0)
  );
}

function inferDaysToEnd(startMinutes: number, endMinutes: number): number {
  return endMinutes <= startMinutes
    ? 1
    : Math.floor(endMinutes / MINUTES_PER_DAY);
}

function readTimes(
  cells: Cells,
  context: RowContext,
): Omit<ShiftFields, 'locationId' | 'type'> {
  const date = readDate(cells, 'date', context);
  const startMinutes = readMinutes(cells, 'start');
  const endMinutes = readMinutes(cells, 'end');
  if (startMinutes >= MINUTES_PER_DAY) {
    throw createCellError(
      cells,
      'start',
      'is on the next day. Write that date, and a time from 00:00 to 23:59.',
    );
  }

  return {
    date,
    startTime: formatMinutes(startMinutes),
    endTime: formatMinutes(endMinutes % MINUTES_PER_DAY),
    endDayOffset: cells.endDate
      ? countDaysToEnd(date, readDate(cells, 'endDate', context), endMinutes)
      : inferDaysToEnd(startMinutes, endMinutes),
  };
}

function parseRow({ row, cells }: TableRow, context: RowContext): DraftShift {
  const emptyColumns = REQUIRED_COLUMNS.filter(column => !cells[column]);
  if (emptyColumns.length > 0) {
    const labels = emptyColumns.map(column => COLUMN_LABELS[column]);
    throw createRowError(`This row has nothing under ${labels.join(', ')}.`);
  }
  return {
    id: randomUUID(),
    row,
    userId: context.trainees.resolveId(cells.trainee),
    ...context.converter.toHourFields({
      locationId: context.locations.resolveId(cells.location),
      type: readType(cells),
      ...readTimes(cells, context),
    }),
  };
}

/** A lone cell such as "Week 2" is a title, whereas a lone name is an unfinished shift. */
function isTitleRow(
  { cells }: TableRow,
  { trainees, locations }: RowContext,
): boolean {
  const texts = Object.values(cells).filter(Boolean);
  return (
    texts.length === 1 &&
    !trainees.hasMatch(cells.trainee) &&
    !locations.hasMatch(cells.location)
  );
}

/** Every row but a title becomes either a shift or a problem. */
export function parseRows(
  rows: readonly TableRow[],
  context: RowContext,
): ScheduleDraft {
  const shifts: DraftShift[] = [];
  const unreadableRows: ScheduleProblem[] = [];
  for (const tableRow of rows.filter(row => !isTitleRow(row, context))) {
    try {
      shifts.push(parseRow(tableRow, context));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      unreadableRows.push({ row: tableRow.row, message: error.message });
    }
  }
  return { source: 'file', shifts, unreadableRows };
}
