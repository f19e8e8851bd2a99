// State transitions without validation. The app uses them to overlay queued
// changes on its cache; commands.ts adds the validation.
import type {
  HourEntry,
  HourFields,
  HourStatus,
  NewHourEntry,
} from './schemas';

/** Copies only the HourFields keys, with instants normalized to UTC. */
export function pickHourFields(fields: HourFields): HourFields {
  return {
    date: fields.date,
    start: new Date(fields.start).toISOString(),
    end: new Date(fields.end).toISOString(),
    locationId: fields.locationId,
    type: fields.type,
  };
}

export function hasSameStart(first: HourFields, second: HourFields): boolean {
  return (
    first.date === second.date &&
    Date.parse(first.start) === Date.parse(second.start)
  );
}

export function hasSameHourFields(
  first: HourFields,
  second: HourFields,
): boolean {
  return (
    hasSameStart(first, second) &&
    Date.parse(first.end) === Date.parse(second.end) &&
    first.locationId === second.locationId &&
    first.type === second.type
  );
}

export function buildManualEntry(
  input: NewHourEntry,
  userId: string,
  updatedAt: string,
): HourEntry {
  return {
    id: input.id,
    userId,
    ...pickHourFields(input),
    source: 'manual',
    status: 'pending',
    version: 1,
    updatedAt,
  };
}

/** Returns `entry` itself when `fields` changes nothing. */
export function applyHourFields(
  entry: HourEntry,
  fields: HourFields,
  updatedAt: string,
): HourEntry {
  if (hasSameHourFields(entry, fields)) {
    return entry;
  }
  return {
    ...entry,
    ...pickHourFields(fields),
    status: 'pending',
    version: entry.version + 1,
    updatedAt,
  };
}

/** Returns `entry` itself when it already has `status`. */
export function applyHourStatus(
  entry: HourEntry,
  status: HourStatus,
  updatedAt: string,
): HourEntry {
  if (entry.status === status) {
    return entry;
  }
  return { ...entry, status, version: entry.version + 1, updatedAt };
}
