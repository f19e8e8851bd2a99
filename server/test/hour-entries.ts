import { randomUUID } from 'node:crypto';
import { addDays, HOUR_MS } from '@wardtally/domain';
import { insertHourEntries } from '../../dev/database/records';
import { toInstant } from '../src/time-zones';
import { TODAY } from './fake-clock';

/** Builds the body of POST /api/hour-entries; `dayOffset` is relative to TODAY. */
export function buildEntryBody(
  user,
  { dayOffset = 0, time = '07:00', hours = 12, ...overrides } = {},
) {
  const date = addDays(TODAY, dayOffset);
  const start = toInstant({ date, time }, user.program.timeZone);
  return {
    id: randomUUID(),
    date,
    start,
    end: new Date(Date.parse(start) + hours * HOUR_MS).toISOString(),
    locationId: user.program.locationIds['Ward 4 East'],
    type: 'clinical',
    ...overrides,
  };
}

export function postEntry(user, options?, headers?) {
  return user.api.post(
    '/api/hour-entries',
    buildEntryBody(user, options),
    headers,
  );
}

export function postAction(user, { id, version }, action) {
  return user.api.post(`/api/hour-entries/${id}/${action}`, { version });
}

export async function listEntries(user, query = '') {
  return (await user.api.get(`/api/hour-entries${query}`)).body.items;
}

export async function insertScheduledShift(
  server,
  user,
  dayOffset,
  overrides = {},
) {
  const [shift] = await insertHourEntries(server.database, user, [
    {
      date: addDays(TODAY, dayOffset),
      startTime: '06:00',
      endTime: '18:00',
      status: 'scheduled',
      ...overrides,
    },
  ]);
  return shift;
}
