import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  setUpProcedureFixture,
  VALID_FIELDS,
} from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);
const EDIT = { fields: { role: 'Assisted', attempts: 3 } };

describe('a new log', () => {
  it('is pending and the sender’s, whatever the client claims', async () => {
    const { status, body } = await fixture.postLog({
      status: 'confirmed',
      userId: fixture.observer.id,
    });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'pending',
      userId: fixture.resident.id,
      version: 1,
    });
  });

  it('is refused if the procedure is not offered at the location', async () => {
    const { status, body } = await fixture.postLog({
      locationId: server.program.locationIds['Surgery Clinic'],
    });

    expect(status).toBe(422);
    expect(body.message).toBe('Chest tube is not offered at Surgery Clinic.');
  });

  it('is refused if the logger is the observer', async () => {
    const { body } = await fixture.postLog({ observerId: fixture.resident.id });

    expect(body.code).toBe('observer_is_logger');
  });

  it('is refused if the observer is not faculty', async () => {
    const { status } = await fixture.postLog({
      observerId: fixture.coordinator.id,
    });

    expect(status).toBe(404);
  });

  it.each(['procedureId', 'locationId', 'observerId'])(
    'gets a 404 for another program’s %s',
    async property => {
      const program = await server.createProgram();
      const foreignIds = {
        procedureId: await fixture.insertProcedure({ name: 'Biopsy' }, program),
        locationId: program.locationIds['Main OR'],
        observerId: (await server.createUser('faculty', { program })).id,
      };

      const { status } = await fixture.postLog({
        [property]: foreignIds[property],
      });

      expect(status).toBe(404);
    },
  );

  it.each([
    ['2027-01-08T12:05:00-05:00', 201],
    ['2027-01-08T12:06:00-05:00', 422],
    ['1900-01-01T00:00:00+14:00', 422],
  ])('performed at %s gets a %i at noon', async (performedAt, expected) => {
    expect((await fixture.postLog({ performedAt })).status).toBe(expected);
  });

  it('keeps 0 as an answer and drops blanks', async () => {
    const log = await fixture.createLog({
      fields: {
        role: 'Assisted',
        attempts: 0,
        complications: ' ',
        followUpDate: null,
      },
    });

    expect(log.fields).toEqual({ role: 'Assisted', attempts: 0 });
  });

  it.each([
    [{ attempts: undefined }, 'missing_field'],
    [{ attempts: null }, 'missing_field'],
    [{ role: '  ' }, 'missing_field'],
    [{ attempts: 'two' }, 'invalid_field'],
    [{ role: 'Watched' }, 'invalid_field'],
    [{ complications: 5 }, 'invalid_field'],
    [{ followUpDate: '2027-02-30' }, 'invalid_field'],
    [{ side: 'Left' }, 'unknown_field'],
    [{ complications: 'a\0b' }, 'invalid_request'],
    [{ complications: ['a'] }, 'invalid_request'],
  ])('with the fields %j is refused as %s', async (fields, expectedCode) => {
    const { body } = await fixture.postLog({
      fields: { ...VALID_FIELDS, ...fields },
    });

    expect(body.code).toBe(expectedCode);
  });

  it('gets the first response when it is repeated with its key', async () => {
    const id = randomUUID();
    const headers = { 'idempotency-key': randomUUID() };
    const first = await fixture.postLog({ id }, headers);

    const repeat = await fixture.postLog({ id }, headers);

    expect(repeat).toMatchObject({ status: 201, body: first.body });
  });

  it('arrives after its procedure was retired', async () => {
    await fixture.updateRow('procedures', fixture.procedureId, {
      retired: true,
    });

    expect((await fixture.postLog()).status).toBe(201);
  });

  it('arrives after its observer was deactivated', async () => {
    await server.deactivateUser(fixture.observer);

    expect((await fixture.postLog()).status).toBe(201);
  });
});

describe('an edit', () => {
  it('changes a pending log', async () => {
    const { body } = await fixture.putLog(await fixture.createLog(), EDIT);

    expect(body).toMatchObject({ ...EDIT, status: 'pending', version: 2 });
  });

  it('without a change keeps the version that the observer sees', async () => {
    const log = await fixture.createLog();

    expect((await fixture.putLog(log)).body).toEqual(log);
  });

  it('resubmits a rejected log under the same id', async () => {
    const { body: log } = await fixture.rejectLog(await fixture.createLog());

    const { body } = await fixture.putLog(log);

    expect(body).toMatchObject({
      id: log.id,
      status: 'pending',
      rejectReason: null,
    });
  });

  it('is refused for a confirmed log', async () => {
    const { body: log } = await fixture.confirmLog(await fixture.createLog());

    expect((await fixture.putLog(log, EDIT)).body.code).toBe('log_locked');
  });

  it('is refused from a stale version', async () => {
    const log = await fixture.createLog();
    await fixture.putLog(log, EDIT);

    expect((await fixture.putLog(log)).body.code).toBe('version_conflict');
  });

  it('cannot move a log to a location that lacks its procedure', async () => {
    const { body } = await fixture.putLog(await fixture.createLog(), {
      locationId: server.program.locationIds['Surgery Clinic'],
    });

    expect(body.code).toBe('procedure_not_offered');
  });

  it('is accepted after the procedure was withdrawn from the location', async () => {
    const log = await fixture.createLog();
    await server.database
      .deleteFrom('procedure_locations')
      .where('procedureId', '=', log.procedureId)
      .execute();

    expect((await fixture.putLog(log, EDIT)).status).toBe(200);
  });

  it('gets a 404 for another trainee’s log', async () => {
    const otherResident = await server.createUser('gme');
    const log = await fixture.createLog();

    expect((await fixture.putLog(log, EDIT, otherResident)).status).toBe(404);
  });
});
