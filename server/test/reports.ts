import { randomUUID } from 'node:crypto';
import { addDays } from '@wardtally/domain';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import {
  insertObservationFromSpec,
  insertStarterEpas,
} from '../../dev/database/observations';
import {
  insertProcedureLogs,
  insertProcedures,
} from '../../dev/database/procedureRecords';
import { insertHourEntries } from '../../dev/database/records';
import { insertAttendance } from '../src/features/conferences/attendance.queries';
import { insertLogFieldSet } from '../src/features/procedures/log-fields.queries';
import {
  insertForm,
  postCompletion,
  postRequest,
  SCALE_ID,
  TEXT_ID,
} from './evaluations';
import { TODAY } from './fake-clock';
import { extractPdfText } from './pdf-text';

export const LOG_FIELD_VALUE = 'Left-sided effusion';

/** Returns 17:00 UTC, which is on the same date in the program's zone. */
function getMiddayInstant(dayOffset) {
  return `${addDays(TODAY, dayOffset)}T17:00:00.000Z`;
}

export async function downloadCsvRows(user, path) {
  const separator = path.includes('?') ? '&' : '?';
  const { bytes } = await user.api.get(`${path}${separator}format=csv`);
  return parse(bytes, { bom: true, columns: true });
}

export async function downloadXlsxRows(user, path) {
  const [headers, ...rows] = await readSheet((await user.api.get(path)).bytes);
  return rows.map(cells =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
}

export async function downloadPdfText(user, path) {
  return extractPdfText((await user.api.get(path)).bytes);
}

export function sumColumn(rows, header) {
  return rows.reduce((total, row) => total + Number(row[header]), 0);
}

export async function listOverview(coordinator) {
  return (await coordinator.api.get('/api/trainees/overview')).body.items;
}

export async function getOverviewRow(coordinator, trainee) {
  return (await listOverview(coordinator)).find(({ id }) => id === trainee.id);
}

export function insertShifts(server, trainee, dayOffsets, overrides = {}) {
  return insertHourEntries(
    server.database,
    trainee,
    dayOffsets.map(dayOffset => ({
      date: addDays(TODAY, dayOffset),
      startTime: '06:00',
      endTime: '18:00',
      ...overrides,
    })),
  );
}

/** 24 shifts of 14 h 20 min in the last 28 days: 344 h, or 86 h a week. */
export function insertExcessiveHours(server, trainee) {
  const dayOffsets = Array.from({ length: 28 }, (_, index) => -index).filter(
    dayOffset => dayOffset % 7 !== 0,
  );
  return insertShifts(server, trainee, dayOffsets, { endTime: '20:20' });
}

export async function insertPastConference(
  server,
  dayOffset,
  { attendee = undefined, syncedLate = false, isDeleted = false } = {},
) {
  const id = randomUUID();
  const start = getMiddayInstant(dayOffset);
  await server.database
    .insertInto('conferences')
    .values({
      id,
      programId: server.program.id,
      title: 'Grand Rounds',
      start,
      end: start.replace('T17', 'T18'),
      locationId: server.program.locationIds['Main OR'],
      secret: 'conference-secret',
      deletedAt: isDeleted ? start : null,
    })
    .execute();
  if (attendee) {
    await insertAttendance(server.database, {
      id: randomUUID(),
      userId: attendee.id,
      conferenceId: id,
      scannedAt: start,
      receivedAt: start,
      source: 'scan',
      syncedLate,
    });
  }
}

export async function completeEvaluation(form, evaluator, subject, answers) {
  const { body } = await postRequest(evaluator, { form, evaluator, subject });
  const { status } = await postCompletion(evaluator, body, answers);
  if (status !== 200) {
    throw new Error(`Completing the evaluation returned status ${status}`);
  }
}

/** Chest tube reaches its target of 3; one of the three is 200 days old. */
export async function insertProcedureHistory(server, trainee, observer) {
  const procedureIds = await insertProcedures(server.database, server.program, [
    { name: 'Chest tube', locations: ['Main OR'], target: 3 },
    { name: 'Paracentesis', locations: ['Main OR'], target: 5 },
  ]);
  await insertLogFieldSet(server.database, server.program.id, {
    version: 1,
    fields: [
      {
        key: 'note',
        label: 'Note',
        type: 'text',
        required: false,
        options: [],
      },
    ],
  });
  const logs = [
    [-200, 'confirmed'],
    [-3, 'confirmed'],
    [-2, 'confirmed'],
    [-1, 'pending'],
  ];
  await insertProcedureLogs(
    server.database,
    trainee,
    logs.map(([dayOffset, status]) => ({
      procedureId: procedureIds['Chest tube'],
      location: 'Main OR',
      observerId: observer.id,
      performedAt: getMiddayInstant(dayOffset),
      fields: { note: LOG_FIELD_VALUE },
      status,
    })),
  );
  return procedureIds;
}

/**
 * Gives `trainee` a record of every kind: evaluations rated 3 and 4; levels 2,
 * 3 and a disputed 4; and conferences attended, synced late and missed.
 */
export async function insertFullHistory(server, trainee, faculty) {
  await insertExcessiveHours(server, trainee);
  await insertShifts(server, trainee, [0], { status: 'scheduled' });
  await insertProcedureHistory(server, trainee, faculty);

  const form = await insertForm(server, 'gme');
  await completeEvaluation(form, faculty, trainee, { [SCALE_ID]: 3 });
  await completeEvaluation(form, faculty, trainee, {
    [SCALE_ID]: 4,
    [TEXT_ID]: 'Clear handovers',
  });

  const [epa] = await insertStarterEpas(server.database, server.program.id);
  for (const [index, level] of [2, 3, 4].entries()) {
    await insertObservationFromSpec(server.database, {
      trainee,
      supervisor: faculty,
      epa,
      observedAt: new Date(getMiddayInstant(index - 5)),
      rating: { level, comment: '' },
      isOnDevice: true,
      isDisputed: level === 4,
    });
  }

  await insertPastConference(server, -15, { attendee: trainee });
  await insertPastConference(server, -8, {
    attendee: trainee,
    syncedLate: true,
  });
  await insertPastConference(server, -1);
}
