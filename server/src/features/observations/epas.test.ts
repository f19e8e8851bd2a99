import { randomUUID } from 'node:crypto';
import { DEFAULT_EPA_LEVELS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpObservationFixture } from '../../../test/observations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);
const NEW_LEVELS = ['Not yet', 'Ready, "with pride"'];
let coordinator;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
});

async function listEpas() {
  return (await coordinator.api.get('/api/catalog')).body.epas;
}

function postEpa(overrides = {}) {
  const epa = {
    id: randomUUID(),
    code: 'GS 1',
    title: 'Hernia',
    levels: NEW_LEVELS,
  };
  return coordinator.api.post('/api/epas', { ...epa, ...overrides });
}

function putFirstEpa(changes) {
  const [epa] = fixture.epas;
  return coordinator.api.put(`/api/epas/${epa.id}`, { ...epa, ...changes });
}

describe('a new program', () => {
  beforeEach(async () => {
    const program = await server.createProgram();
    coordinator = await server.createUser('coordinator', { program });
  });

  it('has no activities', async () => {
    expect(await listEpas()).toEqual([]);
  });

  it('lists a created activity in its catalog', async () => {
    await postEpa();

    expect(await listEpas()).toMatchObject([
      { code: 'GS 1', levels: NEW_LEVELS, retired: false },
    ]);
  });

  it('gets the 13 starters once, in numeric order', async () => {
    await coordinator.api.post('/api/epas/add-starters');
    await coordinator.api.post('/api/epas/add-starters');

    expect((await listEpas()).map(({ code }) => code)).toEqual(
      Array.from({ length: 13 }, (_, index) => `AAMC EPA ${index + 1}`),
    );
  });

  it('cannot edit an activity of another program', async () => {
    expect((await putFirstEpa({ title: 'Changed' })).status).toBe(404);
  });
});

it.each([
  ['a code in use, in any case', { code: 'aamc epa 1' }, 409],
  ['a blank title', { title: ' ' }, 400],
  ['a single level', { levels: ['Ready'] }, 400],
  ['a blank level', { levels: ['Ready', ''] }, 400],
])('refuses %s', async (_name, overrides, expectedStatus) => {
  expect((await postEpa(overrides)).status).toBe(expectedStatus);
});

it('refuses an edit from a stale version', async () => {
  await putFirstEpa({ title: 'First' });

  expect((await putFirstEpa({ title: 'Second' })).body.code).toBe(
    'version_conflict',
  );
});

it('is forbidden to faculty', async () => {
  const response = await fixture.supervisor.api.post('/api/epas/add-starters');

  expect(response.status).toBe(403);
});

describe('after the levels are edited', () => {
  it('an open request is still rated on its own levels', async () => {
    const { body: request } = await fixture.postRequest();
    await putFirstEpa({ levels: NEW_LEVELS });

    const { body } = await fixture.postCompletion(request, { level: 4 });

    expect(body).toMatchObject({ level: 4, levels: DEFAULT_EPA_LEVELS });
  });

  it('a new observation takes the new levels', async () => {
    await putFirstEpa({ levels: NEW_LEVELS });

    expect((await fixture.postRequest()).body.levels).toEqual(NEW_LEVELS);
  });

  it('a rating made offline keeps the levels that its device showed', async () => {
    await putFirstEpa({ levels: NEW_LEVELS, retired: true });

    const { body } = await fixture.postOnDevice({ epaVersion: 1, level: 4 });

    expect(body).toMatchObject({ level: 4, levels: DEFAULT_EPA_LEVELS });
  });
});
