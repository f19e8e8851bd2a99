import { MINUTE_MS, type LocalDateTime } from '@wardtally/domain';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';

// Cached because each check constructs an Intl.DateTimeFormat, which is slow.
const validityByZone = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod: name => IANAZone.isValidZone(name),
});

export const timeZoneSchema = z
  .string()
  .refine(
    name => name.length <= 64 && validityByZone.memo(name),
    'Not an IANA time zone, such as America/New_York.',
  );

// Cached because each conversion calls Intl, and most are of the current minute.
const localIsoByMinute = new LRUCache<string, string>({ max: 1000 });

export function toLocalDateTime(
  instant: string | Date,
  timeZone: string,
): LocalDateTime {
  const instantMs = new Date(instant).getTime();
  const cacheKey = `${timeZone} ${Math.floor(instantMs / MINUTE_MS)}`;
  const localIso =
    localIsoByMinute.get(cacheKey) ??
    DateTime.fromMillis(instantMs, { zone: timeZone }).toISO();
  if (localIso === null) {
    throw new RangeError(`Invalid instant ${instant} or timeZone ${timeZone}`);
  }
  localIsoByMinute.set(cacheKey, localIso);
  return { date: localIso.slice(0, 10), time: localIso.slice(11, 16) };
}

/** Returns the ISO instant of a wall-clock time in `timeZone`. */
export function toInstant(
  { date, time }: LocalDateTime,
  timeZone: string,
): string {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone })
    .toJSDate()
    .toISOString();
}

/** Intl reads an abbreviation such as CET as a region, but PostgreSQL as a fixed offset. */
export function toPostgresTimeZone(timeZone: string): string {
  return timeZone.includes('/')
    ? timeZone
    : new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
}
