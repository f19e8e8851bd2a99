import { addDays } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertObservationFromSpec,
  insertStarterEpas,
} from '../../../../dev/database/observations';
import { insertForm, SCALE_ID } from '../../../test/evaluations';
import { NOW, TODAY } from '../../../test/fake-clock';
import {
  completeEvaluation,
  downloadCsvRows,
  insertExcessiveHours,
  insertPastConference,
  insertProcedureHistory,
  insertShifts,
} from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator, resident, faculty;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
  faculty = await server.createUser('faculty');
});

async function insertEvaluation() {
  const form = await insertForm(server, 'gme');
  await completeEvaluation(form, faculty, resident, { [SCALE_ID]: 3 });
}

async function insertObservation() {
  const [epa] = await insertStarterEpas(server.database, server.program.id);
  await insertObservationFromSpec(server.database, {
    trainee: resident,
    supervisor: faculty,
    epa,
    observedAt: new Date(NOW),
    rating: { level: 2, comment: '' },
    isOnDevice: true,
  });
}

async function listReportedEmails(report) {
  const rows = await downloadCsvRows(coordinator, `/api/reports/${report}`);
  return rows.map(row => row.Email);
}

describe('a deactivated trainee', () => {
  it.each([
    ['hours', () => insertShifts(server, resident, [-1])],
    [
      'procedure-counts',
      () => insertProcedureHistory(server, resident, faculty),
    ],
    ['evaluations', insertEvaluation],
    ['observations', insertObservation],
    [
      'attendance',
      () => insertPastConference(server, -1, { attendee: resident }),
    ],
  ])(
    'is in the %s report without records of another kind',
    async (kind, insertRecords) => {
      await insertRecords();
      await server.deactivateUser(resident);

      expect(await listReportedEmails(kind)).toContain(resident.email);
    },
  );

  it('is in the violations report of a day off within a violation', async () => {
    await insertExcessiveHours(server, resident);
    await server.deactivateUser(resident);
    const dayOff = addDays(TODAY, -7);

    expect(
      await listReportedEmails(`violations?from=${dayOff}&to=${dayOff}`),
    ).toContain(resident.email);
  });
});
