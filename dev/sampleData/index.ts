import type { Database, Queryable } from '../../server/src/db/database';
import { toLocalDateTime } from '../../server/src/time-zones';
import { insertProgram, insertUser } from '../database/records';
import type { SampleContext } from './context';
import { insertSampleHourHistory } from './hourHistory';
import { insertSampleHours } from './hours';
import { SAMPLE_PEOPLE } from './people';
import { MEDICINE_PROGRAM, SURGERY_PROGRAM } from './programs';
import { insertSampleProcedures } from './procedures';
import { insertSampleEvaluations } from './evaluations';
import { insertSampleObservations } from './observations';
import { insertSampleConferences } from './conferences';
import { insertSampleSchedules } from './schedules';

async function insertAccounts(
  database: Queryable,
  now: Date,
): Promise<SampleContext> {
  const program = await insertProgram(database, SURGERY_PROGRAM);
  const otherProgram = await insertProgram(database, MEDICINE_PROGRAM);
  const users = {} as SampleContext['users'];
  for (const person of SAMPLE_PEOPLE) {
    const personProgram = person.login.startsWith('other.')
      ? otherProgram
      : program;
    users[person.login] = await insertUser(database, personProgram, person);
  }
  const today = toLocalDateTime(now, program.timeZone).date;
  return { database, program, otherProgram, users, now, today };
}

/** Does nothing if the database already has a program. */
export function loadSampleData(database: Database, now: Date): Promise<void> {
  return database.runTransaction(async transaction => {
    const existingProgram = await transaction
      .selectFrom('programs')
      .select('id')
      .executeTakeFirst();
    if (existingProgram) {
      return;
    }
    const context = await insertAccounts(transaction, now);
    await insertSampleHours(context);
    await insertSampleHourHistory(context);
    await insertSampleProcedures(context);
    await insertSampleEvaluations(context);
    await insertSampleObservations(context);
    await insertSampleConferences(context);
    await insertSampleSchedules(context);
  });
}
