import {
  AMBIGUOUS_DATE_ORDER,
  ApiError,
  formatMonthDay,
  type DateOrder,
} from '@wardtally/domain';
import { createFileError, quoteCell } from './errors';
import { parseDate } from './parse-date';
import type { Table, TableRow } from './read-table';

interface DateCell {
  /** The text and its first row, for messages. */
  label: string;
  monthFirst?: string;
  dayFirst?: string;
}

function listDistinctDates(rows: readonly TableRow[]): DateCell[] {
  const datesByText = new Map<string, DateCell>();
  for (const { row, cells } of rows) {
    for (const text of [cells.date, cells.endDate]) {
      if (!datesByText.has(text)) {
        const readings = parseDate(text);
        datesByText.set(text, {
          label: `${quoteCell(text)} in row ${row}`,
          monthFirst: readings.month_first,
          dayFirst: readings.day_first,
        });
      }
    }
  }
  return [...datesByText.values()];
}

function isAmbiguous(date: DateCell): date is Required<DateCell> {
  return (
    Boolean(date.monthFirst && date.dayFirst) &&
    date.monthFirst !== date.dayFirst
  );
}

/**
 * A month-first spreadsheet turns day-first input up to the 12th into date
 * cells with day and month swapped, and leaves the later days as text.
 */
function assertNoSwappedCells(
  dates: readonly DateCell[],
  dayFirstDate: DateCell,
): void {
  const cellDays = dates.flatMap(({ monthFirst, dayFirst }) =>
    dayFirst && dayFirst === monthFirst ? Number(dayFirst.slice(-2)) : [],
  );
  if (
    cellDays.length > 0 &&
    cellDays.every(day => day <= 12) &&
    !dates.some(isAmbiguous)
  ) {
    throw createFileError(
      `${dayFirstDate.label} is day-first text, but other rows hold date cells, in which the spreadsheet may have swapped day and month. Write every date like 2027-01-31.`,
    );
  }
}

/** The file's own dates decide; `requestedOrder` applies only if both orders fit. */
export function resolveDateOrder(
  { rows, isWorkbook }: Table,
  requestedOrder: DateOrder | undefined,
): DateOrder {
  const dates = listDistinctDates(rows);
  const dayFirstDate = dates.find(date => date.dayFirst && !date.monthFirst);
  const monthFirstDate = dates.find(date => date.monthFirst && !date.dayFirst);
  if (dayFirstDate && monthFirstDate) {
    throw createFileError(
      `${dayFirstDate.label} has the day first, but ${monthFirstDate.label} has the month first. Write every date in the same order.`,
    );
  }
  if (dayFirstDate) {
    if (isWorkbook) {
      assertNoSwappedCells(dates, dayFirstDate);
    }
    return 'day_first';
  }

  const ambiguousDate = dates.find(isAmbiguous);
  if (monthFirstDate || !ambiguousDate) {
    return 'month_first';
  }
  if (!requestedOrder) {
    const { label, monthFirst, dayFirst } = ambiguousDate;
    throw new ApiError(
      422,
      AMBIGUOUS_DATE_ORDER,
      `The dates in this file can be read in two ways. Does ${label} mean ${formatMonthDay(monthFirst)} (month first) or ${formatMonthDay(dayFirst)} (day first)?`,
    );
  }
  return requestedOrder;
}
