import { EVALUATION_VIEWS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertForm,
  listItems,
  postAssignment,
  postCompletion,
  postRequest,
  putForm,
  QUESTIONS,
  SCALE_ID,
  TEXT_ID,
  YESNO_ID,
} from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';
import { insertRelease } from './releases.queries';

const server = setUpTestServer();
let faculty;
let coordinator;
let authors;
let form;

beforeEach(async () => {
  faculty = await server.createUser('faculty');
  coordinator = await server.createUser('coordinator');
  authors = await Promise.all(
    ['gme', 'gme', 'ume'].map(role => server.createUser(role)),
  );
  form = await insertForm(server, 'faculty');
});

async function evaluateFaculty(author, answers = {}) {
  const { body } = await postRequest(author, {
    form,
    evaluator: author,
    subject: faculty,
  });
  return (await postCompletion(author, body, { [SCALE_ID]: 3, ...answers }))
    .body;
}

function fillPool(answers?) {
  return Promise.all(authors.map(author => evaluateFaculty(author, answers)));
}

function listReleases(reader = faculty) {
  return listItems(reader, 'evaluation-releases');
}

it('releases three authors as totals and sorted comments, without names or dates', async () => {
  await evaluateFaculty(authors[0], {
    [SCALE_ID]: 5,
    [TEXT_ID]: 'Patient',
    [YESNO_ID]: true,
  });
  await evaluateFaculty(authors[1], {
    [SCALE_ID]: 2,
    [TEXT_ID]: 'Rushed',
    [YESNO_ID]: false,
  });
  await evaluateFaculty(authors[2], { [SCALE_ID]: 5, [TEXT_ID]: 'Clear' });

  const emptyResult = { mean: null, yesCount: 0, noCount: 0, comments: [] };
  expect(await listReleases()).toEqual([
    {
      id: expect.any(String),
      subjectId: faculty.id,
      subjectName: faculty.fullName,
      formName: form.name,
      sequence: 1,
      questions: [
        { ...QUESTIONS[0], ...emptyResult, mean: 4 },
        { ...QUESTIONS[1], ...emptyResult, yesCount: 1, noCount: 1 },
        {
          ...QUESTIONS[2],
          ...emptyResult,
          comments: ['Clear', 'Patient', 'Rushed'],
        },
      ],
    },
  ]);
});

it('releases nothing for three evaluations by two authors', async () => {
  for (const author of [authors[0], authors[0], authors[1]]) {
    await evaluateFaculty(author);
  }

  expect(await listReleases()).toEqual([]);
});

it('counts each author once in a release', async () => {
  await evaluateFaculty(authors[0], { [TEXT_ID]: 'Comment' });

  await fillPool({ [TEXT_ID]: 'Comment' });

  const [release] = await listReleases();
  expect(release.questions[2].comments).toHaveLength(3);
});

it('shows no change for a fourth and fifth author', async () => {
  await fillPool();
  const releasesBefore = await listReleases();

  await evaluateFaculty(await server.createUser('gme'), { [SCALE_ID]: 1 });
  await evaluateFaculty(await server.createUser('gme'), { [SCALE_ID]: 1 });

  expect(await listReleases()).toEqual(releasesBefore);
});

it('shares no evaluation between two releases', async () => {
  await fillPool({ [SCALE_ID]: 5 });
  await fillPool({ [SCALE_ID]: 1 });

  const releases = await listReleases();

  expect(releases.map(({ questions }) => questions[0].mean)).toEqual([1, 5]);
});

it.each([
  ['separates answers to edited questions', { questions: [QUESTIONS[0]] }, 0],
  ['pools answers across a renamed form', { name: 'Teaching' }, 1],
])('%s', async (_name, changes, expectedCount) => {
  await evaluateFaculty(authors[0]);
  await putForm(coordinator, form, changes);

  await evaluateFaculty(authors[1]);
  await evaluateFaculty(authors[2]);

  expect(await listReleases()).toHaveLength(expectedCount);
});

it('shows a release to the own coordinator, and to no one else', async () => {
  const program = await server.createProgram();
  await fillPool();

  expect(await listReleases(coordinator)).toHaveLength(1);
  expect(await listReleases(await server.createUser('faculty'))).toEqual([]);
  expect(
    await listReleases(await server.createUser('coordinator', { program })),
  ).toEqual([]);
});

it('pages releases from newest to oldest', async () => {
  const release = {
    programId: server.program.id,
    subjectId: faculty.id,
    formName: form.name,
    questions: [],
  };
  for (let index = 0; index < 22; index += 1) {
    await insertRelease(server.database, release, []);
  }

  const { nextCursor } = (await faculty.api.get('/api/evaluation-releases'))
    .body;

  expect(
    await listItems(faculty, `evaluation-releases?cursor=${nextCursor}`),
  ).toMatchObject([{ sequence: 2 }, { sequence: 1 }]);
});

describe('a single evaluation of faculty', () => {
  let evaluation;

  beforeEach(async () => {
    [evaluation] = await fillPool();
    await postAssignment(coordinator, form, [[authors[0], faculty]]);
  });

  it('is read by its author alone', async () => {
    const readers = [authors[0], authors[1], faculty, coordinator];

    const responses = await Promise.all(
      readers.map(({ api }) => api.get(`/api/evaluations/${evaluation.id}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404, 404]);
  });

  it.each(Object.keys(EVALUATION_VIEWS))(
    'is not in the %s view of its subject or the coordinator',
    async view => {
      expect(await listItems(faculty, `evaluations?view=${view}`)).toEqual([]);
      expect(await listItems(coordinator, `evaluations?view=${view}`)).toEqual(
        [],
      );
    },
  );

  it('does not add its author to the trainees that the subject has worked with', async () => {
    expect(await listItems(faculty, 'evaluation-subjects?role=gme')).toEqual(
      [],
    );
  });

  it('sends its subject no mail', async () => {
    expect(await server.receiveMail(faculty)).toEqual([]);
  });

  it('is audited without its subject', async () => {
    const events = await server.listAuditEvents(evaluation.id);

    expect(events).toHaveLength(2);
    expect(JSON.stringify(events)).not.toContain(faculty.id);
  });
});

describe('assigning a pair again does not reveal whether it has answered', () => {
  let assignment;

  beforeEach(async () => {
    assignment = (
      await postAssignment(
        coordinator,
        form,
        authors.map(author => [author, faculty]),
      )
    ).body;
    const [evaluation] = await listItems(authors[0], 'evaluations?view=todo');
    await postCompletion(authors[0], evaluation);
  });

  async function countReassigned(author) {
    return (await postAssignment(coordinator, form, [[author, faculty]])).body
      .totalCount;
  }

  it('while the assignment is open', async () => {
    expect(await Promise.all(authors.map(countReassigned))).toEqual([0, 0, 0]);
  });

  it('after the assignment is withdrawn', async () => {
    await coordinator.api.delete(
      `/api/evaluation-assignments/${assignment.id}`,
    );

    expect(await Promise.all(authors.map(countReassigned))).toEqual([1, 1, 1]);
  });
});
