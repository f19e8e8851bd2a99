import { randomUUID } from 'node:crypto';
import { createProcedureLog } from '@wardtally/domain';
import { FAKE_USERS } from '../../dev/fakeApi/fakeData';
import { SAMPLE_LOG_FIELD_SET } from '../../dev/sampleData/logFields';
import { buildLogContext } from '../../src/services/procedures/logRequests';
import { launchApp, pressControl } from './app';

const RESIDENT = FAKE_USERS.find(({ email }) => email.startsWith('resident@'));

/** Stores a log of the sample resident, observed by Helen Whitaker. */
export function seedLog(
  { server },
  { procedure = 'Chest tube', location = 'Main OR', ...overrides } = {},
) {
  const { catalog } = server;
  const input = {
    id: randomUUID(),
    procedureId: catalog.procedures.find(({ name }) => name === procedure).id,
    locationId: catalog.locations.find(({ name }) => name === location).id,
    performedAt: '2027-01-07T14:00:00.000Z',
    fields: { role: 'Performed', attempts: 1 },
    observerId: catalog.faculty[0].id,
  };
  const context = buildLogContext(catalog, RESIDENT, input);
  const log = createProcedureLog(input, SAMPLE_LOG_FIELD_SET, context);
  return server.procedures.saveLog({ ...log, ...overrides });
}

/** Applies a change as if it were made on another device. */
export function changeServerLog({ server }, log, changes) {
  return server.procedures.saveLog({
    ...log,
    ...changes,
    version: log.version + 1,
  });
}

export function listServerLogs({ server }) {
  return server.procedures.listLogs(RESIDENT.id);
}

export async function launchAndOpenTile(device, label) {
  await launchApp(device);
  await pressControl(new RegExp(`^${label}`));
}
