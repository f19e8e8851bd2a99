import { dateSchema, type DateOrder } from '@wardtally/domain';
import { Info } from 'luxon';

const MONTH_NAMES = Info.months('long', { locale: 'en-US' }).map(name =>
  name.toLowerCase(),
);

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const MIDNIGHT_SUFFIX = /[t ](0?0:00(:00(\.0+)?)?z?|12:00(:00)? ?am)$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;
const COMPACT_ISO_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
// In "Jan 22-26", 26 is the last day of a range and not a year.
const DAY_RANGE = /^[^-–]*[-–] ?\d\d$/;

/** The ISO date that a text means in each order; undefined where it is no date. */
export type DateReadings = Partial<Record<DateOrder, string>>;

/** Splits "Mon, Jan 11th, 2027" into "jan", "11" and "2027". */
function splitDate(text: string): string[] {
  const bareText = text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(COMPACT_ISO_DATE, '$1-$2-$3');
  return bareText.match(/\d+|\p{L}+/gu) ?? [];
}

/** Returns 0 unless `text` is at least three letters of a month's name. */
function findMonthNumber(text: string): number {
  return text.length < 3
    ? 0
    : MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;
}

function buildDate(
  year: string,
  month: string,
  day: string,
): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthDigits = String(findMonthNumber(month) || month);
  const date = `${fullYear}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data;
}

/** The two readings differ only for a numeric date that ends in its year. */
export function parseDate(text: string): DateReadings {
  const parts = splitDate(text);
  if (parts.length !== 3 || DAY_RANGE.test(text)) {
    return {};
  }
  const [first, second, third] = parts;
  let date: string | undefined;
  if (findMonthNumber(first)) {
    date = buildDate(third, first, second);
  } else if (first.length === 4) {
    date = buildDate(first, second, third);
  } else if (findMonthNumber(second)) {
    date = buildDate(third, second, first);
  } else {
    return {
      month_first: buildDate(third, first, second),
      day_first: buildDate(third, second, first),
    };
  }
  return { month_first: date, day_first: date };
}
