import { addDays } from '@wardtally/domain';
import { TODAY } from './fake-clock';

export const CSV_HEADER = 'Trainee,Date,Start,End,Location,End date,Type';

export function uploadSchedule(user, content, query = '', headers?) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'schedule');
  return user.api.post(`/api/schedule-imports${query}`, form, headers);
}

/** Builds a CSV row under CSV_HEADER; `dayOffset` is relative to TODAY. */
export function buildRow(trainee, dayOffset, start = '07:00', end = '19:00') {
  return `${trainee.email},${addDays(TODAY, dayOffset)},${start},${end},Main OR`;
}

export async function previewRows(coordinator, rows) {
  return (await uploadSchedule(coordinator, [CSV_HEADER, ...rows].join('\n')))
    .body;
}

export function publishPreview(coordinator, { id, checksum }, headers?) {
  return coordinator.api.post(
    `/api/schedule-previews/${id}/publish`,
    { checksum },
    headers,
  );
}

export function correctPreview(coordinator, { id }, correction) {
  return coordinator.api.post(
    `/api/schedule-previews/${id}/corrections`,
    correction,
  );
}

export async function listShifts(coordinator, query = '?from=2026-01-01') {
  return (await coordinator.api.get(`/api/schedule-shifts${query}`)).body.items;
}

/** Resolves to all shifts of the program after publishing `rows`. */
export async function publishRows(coordinator, rows) {
  await publishPreview(coordinator, await previewRows(coordinator, rows));
  return listShifts(coordinator);
}

export function previewPattern(coordinator, trainees, overrides = {}) {
  return coordinator.api.post('/api/schedule-previews', {
    userIds: trainees.map(({ id }) => id),
    date: addDays(TODAY, 1),
    startTime: '07:00',
    endTime: '19:00',
    endDayOffset: 0,
    locationId: coordinator.program.locationIds['Main OR'],
    type: 'clinical',
    ...overrides,
  });
}

export function previewEdit(coordinator, shift, changes) {
  return coordinator.api.post(`/api/schedule-shifts/${shift.id}/preview`, {
    ...shift,
    ...changes,
  });
}

export function withdrawShift(coordinator, { id, version }) {
  return coordinator.api.delete(
    `/api/schedule-shifts/${id}?version=${version}`,
  );
}
