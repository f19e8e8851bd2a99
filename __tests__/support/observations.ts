import { randomUUID } from 'node:crypto';
import { createObservation, DAY_MS } from '@wardtally/domain';
import { FAKE_USERS } from '../../dev/fakeApi/fakeData';
import { launchApp, pressControl } from './app';

const resident = FAKE_USERS.find(
  ({ email }) => email === 'resident@example.org',
);

/** Stores a request of the sample resident on the fake server. */
export function seedObservationRequest(
  { server },
  { ageDays = 1, epaIndex = 0, facultyIndex = 0 } = {},
) {
  const epa = server.catalog.epas[epaIndex];
  const supervisor = server.catalog.faculty[facultyIndex];
  const savedAt = new Date(Date.now() - ageDays * DAY_MS);
  return server.observations.saveObservation(
    createObservation(
      {
        id: randomUUID(),
        mode: 'request',
        epaId: epa.id,
        supervisorId: supervisor.id,
      },
      { trainee: resident, epa, supervisor, savedAt, now: savedAt },
    ),
  );
}

export function listServerObservations({ server }) {
  return server.observations.listObservations(resident.id);
}

export async function openObservations(device) {
  await launchApp(device);
  await pressControl(/^Observations/);
}
