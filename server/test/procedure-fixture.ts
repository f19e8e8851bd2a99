import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import {
  insertProcedureLogs,
  insertProcedures,
} from '../../dev/database/procedureRecords';
import { SAMPLE_LOG_FIELD_SET } from '../../dev/sampleData/logFields';
import { insertLogFieldSet } from '../src/features/procedures/log-fields.queries';

export const LOGS_PATH = '/api/procedure-logs';
export const VALID_FIELDS = { role: 'Performed', attempts: 1 };
const PERFORMED_AT = '2027-01-08T14:00:00.000Z';

/** A program with the sample log fields and one procedure, whose target is 2. */
class ProcedureFixture {
  resident;
  observer;
  coordinator;
  procedureId;

  constructor(private readonly server) {}

  async reset() {
    const { database, program } = this.server;
    this.resident = await this.server.createUser('gme');
    this.observer = await this.server.createUser('faculty');
    this.coordinator = await this.server.createUser('coordinator');
    this.procedureId = await this.insertProcedure({ name: 'Chest tube' });
    await insertLogFieldSet(database, program.id, SAMPLE_LOG_FIELD_SET);
  }

  async insertProcedure(spec, program = this.server.program) {
    const procedureIds = await insertProcedures(this.server.database, program, [
      { locations: ['Main OR', 'Surgical ICU'], target: 2, ...spec },
    ]);
    return procedureIds[spec.name];
  }

  insertLogs(count, overrides = {}, trainee = this.resident) {
    const spec = {
      procedureId: this.procedureId,
      location: 'Main OR',
      observerId: this.observer.id,
      performedAt: PERFORMED_AT,
      fields: VALID_FIELDS,
      status: 'confirmed',
      ...overrides,
    };
    return insertProcedureLogs(
      this.server.database,
      trainee,
      Array(count).fill(spec),
    );
  }

  updateRow(table, id, values) {
    return this.server.database
      .updateTable(table)
      .set(values)
      .where('id', '=', id)
      .execute();
  }

  postLog(overrides = {}, headers = {}) {
    const body = {
      id: randomUUID(),
      procedureId: this.procedureId,
      locationId: this.server.program.locationIds['Main OR'],
      performedAt: PERFORMED_AT,
      fields: VALID_FIELDS,
      observerId: this.observer.id,
      ...overrides,
    };
    return this.resident.api.post(LOGS_PATH, body, headers);
  }

  async createLog(overrides = {}) {
    return (await this.postLog(overrides)).body;
  }

  putLog(log, changes = {}, user = this.resident) {
    return user.api.put(`${LOGS_PATH}/${log.id}`, { ...log, ...changes });
  }

  confirmLog({ id, version }, user = this.observer) {
    return user.api.post(`${LOGS_PATH}/${id}/confirm`, { version });
  }

  rejectLog({ id, version }, reason = 'Wrong side', user = this.observer) {
    return user.api.post(`${LOGS_PATH}/${id}/reject`, { version, reason });
  }

  async listPrivileges() {
    return (await this.resident.api.get('/api/privileges')).body.items;
  }
}

export function setUpProcedureFixture(server) {
  const fixture = new ProcedureFixture(server);
  beforeEach(() => fixture.reset());
  return fixture;
}
