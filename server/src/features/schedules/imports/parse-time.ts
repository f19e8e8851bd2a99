export const MINUTES_PER_DAY = 24 * 60;

const NEXT_DAY_SUFFIX = '+1';

const NAMED_TIMES = new Map([
  ['noon', 12 * 60],
  ['midnight', 0],
]);

// "07:00", "07:00:00", "7.00", "0700", "7:00am", "730p" and "7a".
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00(?:\.0+)?)?)?(?:([ap])m?)?$/;
// A time cell without its format, such as 0.25 for 06:00; it is not 00:25.
const DAY_FRACTION_PATTERN = /^0\.\d/;

// A spreadsheet saves 0000 as 0 and 0030 as 30. Other bare numbers are
// ambiguous: 7 could be 00:07, 07:00 or 19:00.
const UNPADDED_MINUTES = [0, 30, 45];

/** Formats 420 as "07:00". */
export function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function parseTimeOfDay(text: string): number | undefined {
  const compactText = text.toLowerCase().replace(/\s|(?<=[apm])\./g, '');
  const match = TIME_PATTERN.exec(compactText);
  if (!match || DAY_FRACTION_PATTERN.test(compactText)) {
    return NAMED_TIMES.get(compactText);
  }

  const [, hourText, minuteText, meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (meridiem) {
    const hourOfDay = (hour % 12) + (meridiem === 'p' ? 12 : 0);
    return hour >= 1 && hour <= 12 ? hourOfDay * 60 + minute : undefined;
  }
  if (minuteText === undefined) {
    return UNPADDED_MINUTES.includes(hour) ? hour : undefined;
  }
  const minutes = hour * 60 + minute;
  return minutes <= MINUTES_PER_DAY ? minutes : undefined;
}

/**
 * Returns the minutes since midnight, or undefined if `text` is unclear.
 * "24:00" and "07:00+1" give a day or more.
 */
export function parseTime(text: string): number | undefined {
  if (!text.endsWith(NEXT_DAY_SUFFIX)) {
    return parseTimeOfDay(text);
  }
  const minutes = parseTimeOfDay(text.slice(0, -NEXT_DAY_SUFFIX.length));
  return minutes === undefined ? undefined : minutes + MINUTES_PER_DAY;
}
