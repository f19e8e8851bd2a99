import { randomUUID } from 'node:crypto';
import { getDurationMs, type ConferenceFields } from '@wardtally/domain';
import { DateTime } from 'luxon';
import { generateConferenceSecret } from './conference-codes';
import type { StoredConference } from './conferences.tables';

/** Keeps the duration, and the wall-clock start in `timeZone` across clock changes. */
export function shiftByWeeks(
  fields: ConferenceFields,
  weekCount: number,
  timeZone: string,
): ConferenceFields {
  const startMs = DateTime.fromJSDate(new Date(fields.start), {
    zone: timeZone,
  })
    .plus({ weeks: weekCount })
    .toMillis();
  return {
    title: fields.title,
    locationId: fields.locationId,
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + getDurationMs(fields)).toISOString(),
  };
}

/** Builds `count` weekly conferences. The first takes `first.id`. */
export function buildWeeklyConferences(
  first: ConferenceFields & { id: string },
  count: number,
  program: { id: string; timeZone: string },
): StoredConference[] {
  return Array.from({ length: count }, (_, weekIndex) => ({
    ...shiftByWeeks(first, weekIndex, program.timeZone),
    id: weekIndex === 0 ? first.id : randomUUID(),
    programId: program.id,
    secret: generateConferenceSecret(),
    seriesId: count > 1 ? first.id : null,
    weekIndex,
    version: 1,
    deletedAt: null,
  }));
}
