import { listDates } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertForm,
  listItems,
  postAssignment,
  postCompletion,
} from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let faculty;
let residents;
let form;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  faculty = await server.createUser('faculty');
  residents = [await server.createUser('gme'), await server.createUser('gme')];
  form = await insertForm(server, 'gme');
});

async function listMailSubjects(user) {
  return (await server.receiveMail(user)).map(({ subject }) => subject);
}

it('sends an evaluator one mail for all of their subjects', async () => {
  await postAssignment(
    coordinator,
    form,
    residents.map(resident => [faculty, resident]),
  );

  expect(await listMailSubjects(faculty)).toEqual([
    'New: 2 evaluations to complete',
  ]);
});

it('skips a pair that already has the form with that due date', async () => {
  await postAssignment(coordinator, form, [[faculty, residents[0]]]);

  const { body } = await postAssignment(
    coordinator,
    form,
    residents.map(resident => [faculty, resident]),
  );

  expect(body.totalCount).toBe(1);
});

it('assigns nothing if a person is from another program', async () => {
  const otherProgramResident = await server.createUser('gme', {
    program: await server.createProgram(),
  });

  const { status } = await postAssignment(coordinator, form, [
    [faculty, residents[0]],
    [faculty, otherProgramResident],
  ]);

  expect(status).toBe(404);
  expect(await listItems(faculty, 'evaluations')).toEqual([]);
});

it('rejects faculty as the evaluator of faculty', async () => {
  const facultyForm = await insertForm(server, 'faculty');
  const colleague = await server.createUser('faculty');

  const { body } = await postAssignment(coordinator, facultyForm, [
    [colleague, faculty],
  ]);

  expect(body.code).toBe('invalid_pair');
});

it('rejects a due date in the past', async () => {
  const { body } = await postAssignment(
    coordinator,
    form,
    [[faculty, residents[0]]],
    '2027-01-07',
  );

  expect(body.code).toBe('invalid_due_date');
});

it('hides an open assignment from its subject', async () => {
  await postAssignment(coordinator, form, [[faculty, residents[0]]]);

  expect(await listItems(residents[0], 'evaluations')).toEqual([]);
});

it.each(['evaluations?view=outstanding&', 'evaluation-assignments?'])(
  'pages %s by due date',
  async route => {
    const dueDates = listDates({ from: '2027-01-10', to: '2027-02-10' });
    for (const dueAt of dueDates.toReversed()) {
      await postAssignment(coordinator, form, [[faculty, residents[0]]], dueAt);
    }

    const { items, nextCursor } = (await coordinator.api.get(`/api/${route}`))
      .body;
    const nextItems = await listItems(
      coordinator,
      `${route}cursor=${nextCursor}`,
    );

    expect([...items, ...nextItems].map(({ dueAt }) => dueAt)).toEqual(
      dueDates,
    );
  },
);

describe('a partly completed assignment', () => {
  let finishedFaculty;
  let assignmentPath;
  let openEvaluation;
  let completedEvaluation;

  beforeEach(async () => {
    finishedFaculty = await server.createUser('faculty');
    const { body } = await postAssignment(coordinator, form, [
      [faculty, residents[0]],
      [finishedFaculty, residents[0]],
    ]);
    assignmentPath = `/api/evaluation-assignments/${body.id}`;
    [openEvaluation] = await listItems(faculty, 'evaluations');
    [completedEvaluation] = await listItems(finishedFaculty, 'evaluations');
    await postCompletion(finishedFaculty, completedEvaluation);
  });

  it('is listed with its counts', async () => {
    expect(
      await listItems(coordinator, 'evaluation-assignments'),
    ).toMatchObject([{ totalCount: 2, completedCount: 1 }]);
  });

  it('leaves the list with its last completion', async () => {
    await postCompletion(faculty, openEvaluation);

    expect(await listItems(coordinator, 'evaluation-assignments')).toEqual([]);
  });

  it('reminds only the evaluators who have not finished', async () => {
    await coordinator.api.post(`${assignmentPath}/remind`);

    expect(await listMailSubjects(faculty)).toContain(
      'Reminder: 1 evaluation to complete',
    );
    expect(await listMailSubjects(finishedFaculty)).toEqual([
      'New: 1 evaluation to complete',
    ]);
  });

  it('reminds the evaluator of one evaluation', async () => {
    await coordinator.api.post(`/api/evaluations/${openEvaluation.id}/remind`);

    expect(await listMailSubjects(faculty)).toContain(
      'Reminder: your evaluation of Test gme',
    );
  });

  it('keeps its completed evaluations when withdrawn', async () => {
    await coordinator.api.delete(assignmentPath);

    expect(await listItems(coordinator, 'evaluations')).toMatchObject([
      { id: completedEvaluation.id },
    ]);
  });

  it('lets one open evaluation be withdrawn', async () => {
    await coordinator.api.delete(`/api/evaluations/${openEvaluation.id}`);

    expect(await listItems(faculty, 'evaluations')).toEqual([]);
  });

  it('rejects the withdrawal of a completed evaluation', async () => {
    expect(
      (
        await coordinator.api.delete(
          `/api/evaluations/${completedEvaluation.id}`,
        )
      ).status,
    ).toBe(409);
  });

  it('answers 404 to the coordinator of another program', async () => {
    const { api } = await server.createUser('coordinator', {
      program: await server.createProgram(),
    });

    expect((await api.post(`${assignmentPath}/remind`)).status).toBe(404);
    expect((await api.delete(assignmentPath)).status).toBe(404);
  });
});
