import { randomUUID } from 'node:crypto';
import { addDays, buildManualEntry } from '@wardtally/domain';
import { createFakeCatalog } from '../../dev/fakeApi/fakeData';
import { buildEntryTimes } from '../../src/services/hours/entryTimes';
import { NOW, TODAY } from './time';

export function buildFields(
  dayOffset = 0,
  startTime = '07:00',
  endTime = '19:00',
) {
  return {
    ...buildEntryTimes(addDays(TODAY, dayOffset), {
      startTime,
      endTime,
      endDayOffset: 0,
    }),
    locationId: createFakeCatalog().locations[0].id,
    type: 'clinical',
  };
}

/** Stores an entry of the signed-in user on the fake server. */
export function seedEntry(device, fields, overrides = {}) {
  const entry = buildManualEntry(
    { ...fields, id: randomUUID() },
    device.session.user.id,
    NOW,
  );
  return device.server.hours.saveEntry({ ...entry, ...overrides });
}

export function seedScheduledShift(device, fields) {
  return seedEntry(device, fields, {
    source: 'scheduled',
    status: 'scheduled',
  });
}
