import { addDays, PROGRAM_REPORT_KINDS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertForm,
  listItems,
  postAssignment,
  postCompletion,
  SCALE_ID,
  TEXT_ID,
} from '../../../test/evaluations';
import { NOW, TODAY } from '../../../test/fake-clock';
import {
  completeEvaluation,
  downloadCsvRows,
  downloadPdfText,
  insertFullHistory,
  insertShifts,
  LOG_FIELD_VALUE,
} from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const SHEET_PATHS = PROGRAM_REPORT_KINDS.map(kind => `/api/reports/${kind}`);
const TRAINEE_ROUTES = [
  '/api/trainees/:id/review',
  '/api/trainees/:id/hour-history',
  '/api/trainees/:id/packet',
  '/api/reports/hours?traineeId=:id',
];

const server = setUpTestServer();
let coordinator, resident, faculty;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
  faculty = await server.createUser('faculty');
  await insertFullHistory(server, resident, faculty);
});

/** Returns the content of every screen and file that covers `trainee`. */
async function readAllReports(trainee = resident) {
  const traineePath = `/api/trainees/${trainee.id}`;
  const paths = [
    '/api/trainees/overview',
    `${traineePath}/review`,
    `${traineePath}/hour-history`,
    ...SHEET_PATHS.map(path => `${path}?format=csv`),
  ];
  const responses = await Promise.all(
    paths.map(path => coordinator.api.get(path)),
  );
  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  return JSON.stringify([
    responses.map(({ body }) => body),
    await downloadPdfText(coordinator, `${traineePath}/packet`),
  ]);
}

describe('a coordinator’s reports', () => {
  it('do not change when a trainee evaluates faculty', async () => {
    await postAssignment(coordinator, await insertForm(server, 'faculty'), [
      [resident, faculty],
    ]);
    const [evaluation] = await listItems(resident, 'evaluations?view=todo');
    const before = await readAllReports();

    const response = await postCompletion(resident, evaluation, {
      [SCALE_ID]: 1,
      [TEXT_ID]: 'Rarely teaches',
    });

    expect(response.status).toBe(200);
    expect(await readAllReports()).toBe(before);
  });

  it('omit the evaluations that a graduate received as faculty', async () => {
    await insertShifts(server, faculty, [-100]);
    await completeEvaluation(
      await insertForm(server, 'faculty'),
      resident,
      faculty,
      { [SCALE_ID]: 1, [TEXT_ID]: 'Rarely teaches' },
    );

    expect(await readAllReports(faculty)).not.toContain('Rarely teaches');
  });

  it('hold no field value of a procedure log', async () => {
    expect(await readAllReports()).not.toContain(LOG_FIELD_VALUE);
  });

  it('hold no conference secret', async () => {
    expect(await readAllReports()).not.toContain('conference-secret');
  });

  it('do not offer the procedure logs', async () => {
    expect(
      (await coordinator.api.get('/api/reports/procedure-logs')).status,
    ).toBe(400);
  });
});

describe('another program’s coordinator', () => {
  let otherCoordinator;

  beforeEach(async () => {
    otherCoordinator = await server.createUser('coordinator', {
      program: await server.createProgram(),
    });
  });

  it.each(SHEET_PATHS)('gets no rows from %s', async path => {
    expect(await downloadCsvRows(coordinator, path)).not.toEqual([]);
    expect(await downloadCsvRows(otherCoordinator, path)).toEqual([]);
  });

  it.each(['/api/trainees', '/api/trainees/overview'])(
    'gets no items from %s',
    async path => {
      expect((await otherCoordinator.api.get(path)).body.items).toEqual([]);
    },
  );

  it.each(TRAINEE_ROUTES)('gets a 404 from %s', async route => {
    const response = await otherCoordinator.api.get(
      route.replace(':id', resident.id),
    );

    expect(response.status).toBe(404);
  });
});

it.each([...TRAINEE_ROUTES, '/api/trainees/overview'])(
  'denies %s to trainees and faculty',
  async route => {
    const path = route.replace(':id', resident.id);

    expect((await resident.api.get(path)).status).toBe(403);
    expect((await faculty.api.get(path)).status).toBe(403);
  },
);

describe('a trainee’s own export', () => {
  it('holds no shift later than two days ahead', async () => {
    await insertShifts(server, resident, [2, 3], { status: 'scheduled' });

    const rows = await downloadCsvRows(
      resident,
      `/api/me/reports/hours?to=${addDays(TODAY, 30)}`,
    );

    expect(rows.at(-1).Date).toBe('2027-01-10');
  });

  it('holds the field values of their logs', async () => {
    const rows = await downloadCsvRows(
      resident,
      '/api/me/reports/procedure-logs',
    );

    expect(rows.map(row => [row.Status, row.Note])).toEqual([
      ['Confirmed', LOG_FIELD_VALUE],
      ['Confirmed', LOG_FIELD_VALUE],
      ['Pending', LOG_FIELD_VALUE],
    ]);
  });

  it.each(['hours', 'procedure-logs'])(
    'holds no %s of another trainee',
    async kind => {
      const peer = await server.createUser('gme');

      expect(
        await downloadCsvRows(
          peer,
          `/api/me/reports/${kind}?traineeId=${resident.id}`,
        ),
      ).toEqual([]);
    },
  );
});

describe('the audit log', () => {
  it.each(PROGRAM_REPORT_KINDS)('records an export of %s', async kind => {
    await coordinator.api.get(`/api/reports/${kind}?from=2027-01-01`);

    expect(await server.listAuditEvents(server.program.id)).toMatchObject([
      {
        action: 'report.export',
        actorId: coordinator.id,
        after: { kind, format: 'xlsx', from: '2027-01-01', to: TODAY },
      },
    ]);
  });

  it.each([
    ['reports/hours', 'hours'],
    ['reports/procedure-logs', 'procedure-logs'],
    ['packet', 'review-packet'],
  ])('records a trainee’s export of %s', async (path, kind) => {
    await resident.api.get(`/api/me/${path}`);

    expect(await server.listAuditEvents(resident.id)).toMatchObject([
      { actorId: resident.id, after: { kind } },
    ]);
  });

  it('records each packet at its real time, whatever the headers say', async () => {
    const headers = { 'idempotency-key': 'repeated', 'queued-seconds': '9000' };
    await coordinator.api.get(`/api/trainees/${resident.id}/packet`, headers);
    await coordinator.api.get(`/api/trainees/${resident.id}/packet`, headers);

    const expected = {
      actorId: coordinator.id,
      ownerId: resident.id,
      savedAt: NOW,
    };
    expect(await server.listAuditEvents(resident.id)).toMatchObject([
      expected,
      expected,
    ]);
  });
});
