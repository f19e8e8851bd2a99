import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildFormBody,
  listItems,
  postAssignment,
  postCompletion,
  postRequest,
  putForm,
  QUESTIONS,
} from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const EDITED_FIELDS = {
  name: 'Edited',
  questions: [{ ...QUESTIONS[0], scaleMax: 3 }],
};
let coordinator;
let faculty;
let resident;
let form;
let request;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  faculty = await server.createUser('faculty');
  resident = await server.createUser('gme');
  form = (
    await coordinator.api.post('/api/evaluation-forms', buildFormBody('gme'))
  ).body;
  request = { form, evaluator: faculty, subject: resident };
});

async function listCatalogForms(user = resident) {
  return (await user.api.get('/api/catalog')).body.forms;
}

it('lists a form in the catalog of its program only', async () => {
  const otherResident = await server.createUser('gme', {
    program: await server.createProgram(),
  });

  expect(await listCatalogForms()).toEqual([form]);
  expect(await listCatalogForms(otherResident)).toEqual([]);
});

it.each([
  ['a blank name', { name: ' ' }],
  ['no questions', { questions: [] }],
  ['a repeated question id', { questions: [QUESTIONS[0], QUESTIONS[0]] }],
  ['a scale of one point', { questions: [{ ...QUESTIONS[0], scaleMax: 1 }] }],
])('rejects a form with %s', async (_name, overrides) => {
  const { status } = await coordinator.api.post(
    '/api/evaluation-forms',
    buildFormBody('gme', overrides),
  );

  expect(status).toBe(400);
});

it('rejects one of two concurrent edits of the same version', async () => {
  const editors = [coordinator, await server.createUser('coordinator')];

  const responses = await Promise.all(
    editors.map(editor => putForm(editor, form, EDITED_FIELDS)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('answers 404 to an edit from another program', async () => {
  const editor = await server.createUser('coordinator', {
    program: await server.createProgram(),
  });

  expect((await putForm(editor, form, EDITED_FIELDS)).status).toBe(404);
});

describe('editing a form', () => {
  it('changes no existing assignment', async () => {
    await postAssignment(coordinator, form, [[faculty, resident]]);

    await putForm(coordinator, form, EDITED_FIELDS);

    expect(await listItems(faculty, 'evaluations')).toMatchObject([
      { formName: form.name, questions: QUESTIONS },
    ]);
  });

  it('applies to later requests', async () => {
    await putForm(coordinator, form, EDITED_FIELDS);

    expect((await postRequest(resident, request)).body.questions).toEqual(
      EDITED_FIELDS.questions,
    );
  });

  it('keeps the questions of an evaluation that was started offline', async () => {
    await putForm(coordinator, form, EDITED_FIELDS);

    const { body } = await postRequest(faculty, {
      ...request,
      questionSetId: form.questionSetId,
    });

    expect(body.questions).toEqual(QUESTIONS);
  });
});

describe('a retired form', () => {
  beforeEach(async () => {
    await postAssignment(coordinator, form, [[faculty, resident]]);
    await coordinator.api.post(`/api/evaluation-forms/${form.id}/retire`, {
      version: 1,
    });
  });

  it('leaves the catalog', async () => {
    expect(await listCatalogForms()).toEqual([]);
  });

  it('cannot be requested', async () => {
    expect((await postRequest(resident, request)).body.code).toBe(
      'form_retired',
    );
  });

  it('cannot be assigned', async () => {
    expect(
      (await postAssignment(coordinator, form, [[faculty, resident]])).body
        .code,
    ).toBe('form_retired');
  });

  it('accepts a request that was queued before', async () => {
    expect(
      (await postRequest(resident, request, { 'queued-seconds': '60' })).status,
    ).toBe(201);
  });

  it('accepts the completion of an open evaluation', async () => {
    const [evaluation] = await listItems(faculty, 'evaluations');

    expect((await postCompletion(faculty, evaluation)).status).toBe(200);
  });

  it('returns to the catalog when restored', async () => {
    await coordinator.api.post(`/api/evaluation-forms/${form.id}/restore`, {
      version: 2,
    });

    expect(await listCatalogForms()).toMatchObject([{ id: form.id }]);
  });
});
