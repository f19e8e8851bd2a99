import {
  insertProcedureLogs,
  insertProcedures,
} from '../../dev/database/procedureRecords';
import { SAMPLE_LOG_FIELD_SET } from '../../dev/sampleData/logFields';
import { SURGERY_PROCEDURES } from '../../dev/sampleData/procedureSpecs';
import { insertLogFieldSet } from '../../server/src/features/procedures/log-fields.queries';
import { openTile, selectOption, tapControl } from './actions';
import { getDate } from './fixtures';

/** Adds the sample procedures and log fields, a resident and an observer. */
export async function setUpProcedures({ database, program, createUser }) {
  const resident = await createUser('gme', 'alex.morgan');
  const observer = await createUser('faculty', 'ada.moss');
  const procedureIds = await insertProcedures(
    database,
    program,
    SURGERY_PROCEDURES,
  );
  await insertLogFieldSet(database, program.id, SAMPLE_LOG_FIELD_SET);

  function insertChestTubeLogs(count, status, location = 'Main OR') {
    const spec = {
      procedureId: procedureIds['Chest tube'],
      location,
      observerId: observer.id,
      performedAt: `${getDate(-1)}T15:00:00Z`,
      fields: { role: 'Performed', attempts: 1 },
      status,
    };
    return insertProcedureLogs(database, resident, Array(count).fill(spec));
  }

  return { resident, observer, insertChestTubeLogs };
}

export async function openLogger(page) {
  await openTile(page, 'Procedures');
  await tapControl(page, 'Log a procedure');
}

export async function fillAllButAttempts(page) {
  await selectOption(page, 'Location', 'Main OR');
  await selectOption(page, 'Procedure', 'Chest tube');
  await tapControl(page, 'Performed', 'radio');
  await selectOption(page, 'Observer', 'Ada Moss');
}
