import { expect, it } from 'vitest';
import { SAMPLE_LOG_FIELD_SET } from '../../../../dev/sampleData/logFields';
import { setUpProcedureFixture } from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);

const SIDE_FIELD = {
  key: 'side',
  label: 'Side',
  type: 'select',
  required: true,
  options: ['Left', 'Right'],
};
const EXTENDED_FIELDS = [SIDE_FIELD, ...SAMPLE_LOG_FIELD_SET.fields];

function putFields(fields, user = fixture.coordinator, version = 1) {
  return user.api.put('/api/log-fields', { fields, version });
}

it('gives a new program an empty catalog', async () => {
  const program = await server.createProgram();
  const resident = await server.createUser('gme', { program });

  expect((await resident.api.get('/api/catalog')).body).toMatchObject({
    procedures: [],
    requiredLogFields: [],
    logFieldsVersion: 0,
  });
});

it('publishes saved fields in the catalog, in order', async () => {
  await putFields(EXTENDED_FIELDS);

  expect((await fixture.resident.api.get('/api/catalog')).body).toMatchObject({
    requiredLogFields: EXTENDED_FIELDS,
    logFieldsVersion: 2,
  });
});

it('accepts a log queued before a required field was added', async () => {
  await putFields(EXTENDED_FIELDS);

  const response = await fixture.postLog(
    { fieldsVersion: 1 },
    { 'queued-seconds': '3600' },
  );

  expect(response).toMatchObject({
    status: 201,
    body: { fieldDefinitions: SAMPLE_LOG_FIELD_SET.fields },
  });
});

it('accepts a log queued before the program had any fields', async () => {
  const log = await fixture.createLog({ fieldsVersion: 0, fields: {} });

  expect((await fixture.confirmLog(log)).body.fieldDefinitions).toEqual([]);
});

it('checks a log without fieldsVersion against the current fields', async () => {
  await putFields(EXTENDED_FIELDS);

  expect((await fixture.postLog()).body.message).toBe('Fill in “Side”.');
});

it('refuses a log with an unknown fieldsVersion', async () => {
  expect((await fixture.postLog({ fieldsVersion: 9 })).status).toBe(404);
});

it('checks an edit against the log’s own fields after they are retired', async () => {
  const log = await fixture.createLog();
  await putFields([SIDE_FIELD]);
  const fields = { role: 'Assisted', attempts: 2 };

  const { body } = await fixture.putLog(log, { fields });

  expect(body).toMatchObject({
    fields,
    fieldDefinitions: SAMPLE_LOG_FIELD_SET.fields,
  });
});

it('adds no version when nothing changed', async () => {
  expect((await putFields(SAMPLE_LOG_FIELD_SET.fields)).body.version).toBe(1);
});

it('accepts only one of two simultaneous first versions', async () => {
  const program = await server.createProgram();
  const coordinators = [
    await server.createUser('coordinator', { program }),
    await server.createUser('coordinator', { program }),
  ];

  const responses = await Promise.all(
    coordinators.map(user => putFields([SIDE_FIELD], user, 0)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it.each([
  ['a repeated key', [SIDE_FIELD, { ...SIDE_FIELD, label: 'Limb' }]],
  ['a repeated label', [SIDE_FIELD, { ...SIDE_FIELD, key: 'limb' }]],
  ['a blank label', [{ ...SIDE_FIELD, label: ' ' }]],
  ['a missing label', [{ ...SIDE_FIELD, label: undefined }]],
  ['a single choice', [{ ...SIDE_FIELD, options: ['Left'] }]],
  ['a repeated choice', [{ ...SIDE_FIELD, options: ['Left', 'left'] }]],
])('refuses %s', async (_description, fields) => {
  expect((await putFields(fields)).status).toBe(400);
});

it('lets only a coordinator change the fields', async () => {
  expect((await putFields([], fixture.observer)).status).toBe(403);
});
