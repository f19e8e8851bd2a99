import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wardtally/domain';
import { NOW } from './fake-clock';

export function getInstant(offsetMs) {
  return new Date(Date.parse(NOW) + offsetMs).toISOString();
}

/** By default the conference starts at NOW and lasts an hour. */
export function postConference(coordinator, overrides = {}) {
  return coordinator.api.post('/api/conferences', {
    id: randomUUID(),
    title: 'Grand Rounds',
    start: NOW,
    end: getInstant(60 * MINUTE_MS),
    locationId: coordinator.program.locationIds['Main OR'],
    ...overrides,
  });
}

export async function createConference(coordinator, overrides?) {
  return (await postConference(coordinator, overrides)).body;
}

export async function listConferences(coordinator, query = '') {
  return (await coordinator.api.get(`/api/conferences${query}`)).body.items;
}

export async function getCode(coordinator, { id }) {
  return (await coordinator.api.get(`/api/conferences/${id}/code`)).body;
}

export async function listRosterEntries(coordinator, { id }) {
  return (await coordinator.api.get(`/api/conferences/${id}/roster`)).body
    .entries;
}

export function postScan(trainee, payload, headers?) {
  return trainee.api.post('/api/attendance/scans', { payload }, headers);
}

export async function scanCurrentCode(trainee, coordinator, conference) {
  return postScan(trainee, (await getCode(coordinator, conference)).payload);
}

export async function listAttendance(trainee) {
  return (await trainee.api.get('/api/attendance')).body.items;
}
