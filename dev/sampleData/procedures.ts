import { addDays } from '@wardtally/domain';
import { insertLogFieldSet } from '../../server/src/features/procedures/log-fields.queries';
import { toInstant } from '../../server/src/time-zones';
import {
  insertProcedureLogs,
  insertProcedures,
  type LogSpec,
} from '../database/procedureRecords';
import type { SampleContext } from './context';
import { SAMPLE_LOG_FIELD_SET } from './logFields';
import type { SampleLogin } from './people';
import { MEDICINE_PROCEDURES, SURGERY_PROCEDURES } from './procedureSpecs';

interface LogHistory {
  login: SampleLogin;
  logCount: number;
  /** Overrides of the newest logs; the others are confirmed. */
  newestLogs: Partial<LogSpec>[];
}

const PENDING: Partial<LogSpec> = { status: 'pending' };
const REJECTED: Partial<LogSpec> = {
  status: 'rejected',
  fields: { role: 'Performed', attempts: 1 },
  rejectReason: 'This took two attempts. Please correct the count.',
};

const HISTORIES: LogHistory[] = [
  { login: 'resident', logCount: 44, newestLogs: [PENDING, PENDING, REJECTED] },
  { login: 'resident2', logCount: 70, newestLogs: [PENDING] },
  { login: 'resident3', logCount: 38, newestLogs: [PENDING, PENDING] },
  { login: 'resident4', logCount: 21, newestLogs: [PENDING] },
  { login: 'resident5', logCount: 6, newestLogs: [] },
];

/** Indexes into SURGERY_PROCEDURES; common procedures occur more often. */
const PROCEDURE_CYCLE = [1, 0, 2, 3, 6, 0, 1, 5, 7, 0, 4, 1, 8];
const TIMES = ['09:20', '14:05', '11:40', '16:15'];

function buildConfirmedLog(
  { program, users, today }: SampleContext,
  procedureIds: Record<string, string>,
  traineeIndex: number,
  logIndex: number,
): LogSpec {
  const sequence = traineeIndex + logIndex;
  const { name, locations } =
    SURGERY_PROCEDURES[PROCEDURE_CYCLE[sequence % PROCEDURE_CYCLE.length]];
  const [homeLocation, otherLocation = homeLocation] = locations;
  const observers = [users.faculty, users.faculty2, users.faculty3];
  const date = addDays(today, -1 - 2 * logIndex);
  const time = TIMES[sequence % TIMES.length];
  return {
    procedureId: procedureIds[name],
    location: sequence % 4 === 1 ? otherLocation : homeLocation,
    observerId: observers[logIndex % observers.length].id,
    performedAt: toInstant({ date, time }, program.timeZone),
    fields:
      sequence % 7 === 1
        ? {
            role: 'Performed',
            attempts: 2,
            complications: 'Minor bleeding, stopped with pressure',
          }
        : { role: sequence % 5 === 3 ? 'Assisted' : 'Performed', attempts: 1 },
    status: 'confirmed',
  };
}

export async function insertSampleProcedures(
  context: SampleContext,
): Promise<void> {
  const { database, program, otherProgram, users } = context;
  await insertProcedures(database, otherProgram, MEDICINE_PROCEDURES);
  const procedureIds = await insertProcedures(
    database,
    program,
    SURGERY_PROCEDURES,
  );
  await insertLogFieldSet(database, program.id, SAMPLE_LOG_FIELD_SET);

  for (const [traineeIndex, history] of HISTORIES.entries()) {
    const specs = Array.from({ length: history.logCount }, (_, logIndex) => ({
      ...buildConfirmedLog(context, procedureIds, traineeIndex, logIndex),
      ...history.newestLogs[logIndex],
    }));
    await insertProcedureLogs(database, users[history.login], specs);
  }
}
