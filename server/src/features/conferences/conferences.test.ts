import { HOUR_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createConference,
  getInstant,
  listConferences,
  postConference,
} from '../../../test/conferences';
import { NOW } from '../../../test/fake-clock';
import { insertPastConference } from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
});

function putConference(conference, changes) {
  return coordinator.api.put(`/api/conferences/${conference.id}`, {
    ...conference,
    ...changes,
  });
}

async function listUpcoming(field) {
  const conferences = await listConferences(coordinator, '?period=upcoming');
  return conferences.map(conference => conference[field]);
}

describe('create, edit and delete', () => {
  it('lists a created conference', async () => {
    const { status, body } = await postConference(coordinator);

    expect(status).toBe(201);
    expect(await listConferences(coordinator)).toEqual([body]);
  });

  it.each([
    ['a blank title', { title: ' ' }, 400],
    ['an end equal to the start', { end: NOW }, 422],
    ['repeatUntil before the start', { repeatUntil: '2027-01-07' }, 422],
    ['repeatUntil over a year ahead', { repeatUntil: '2028-01-10' }, 422],
  ])('rejects %s', async (_name, overrides, status) => {
    expect((await postConference(coordinator, overrides)).status).toBe(status);
  });

  it('rejects a location of another program', async () => {
    const { locationIds } = await server.createProgram();

    const response = await postConference(coordinator, {
      locationId: locationIds['Main OR'],
    });

    expect(response.status).toBe(404);
  });

  it('rejects an id that is in use', async () => {
    const { id } = await createConference(coordinator);

    expect((await postConference(coordinator, { id })).status).toBe(409);
  });

  it('saves an edit as the next version', async () => {
    const conference = await createConference(coordinator);

    const { body } = await putConference(conference, { title: 'Journal Club' });

    expect(body).toEqual({ ...conference, title: 'Journal Club', version: 2 });
  });

  it('rejects an edit of a stale version', async () => {
    const conference = await createConference(coordinator);
    await putConference(conference, { title: 'Journal Club' });

    expect(
      (await putConference(conference, { title: 'Tumor Board' })).status,
    ).toBe(409);
  });

  it('rejects an edit that ends before it starts', async () => {
    const conference = await createConference(coordinator);

    expect(
      (await putConference(conference, { end: getInstant(-HOUR_MS) })).status,
    ).toBe(422);
  });

  it('omits a deleted conference from the list', async () => {
    const { id } = await createConference(coordinator);

    await coordinator.api.delete(`/api/conferences/${id}?version=1`);

    expect(await listConferences(coordinator)).toEqual([]);
  });
});

describe('lists', () => {
  it.each([
    ['upcoming', [-0.5, 3, 5]],
    ['past', [-3, -5]],
  ])('orders %s conferences nearest first', async (period, expectedOffsets) => {
    for (const hourOffset of [5, -5, -0.5, 3, -3]) {
      await postConference(coordinator, {
        start: getInstant(hourOffset * HOUR_MS),
        end: getInstant((hourOffset + 1) * HOUR_MS),
      });
    }

    expect(
      await listConferences(coordinator, `?period=${period}`),
    ).toMatchObject(
      expectedOffsets.map(offset => ({ start: getInstant(offset * HOUR_MS) })),
    );
  });

  it.each(['period=upcoming', ''])(
    'pages "?%s" without gaps or repeats',
    async query => {
      await postConference(coordinator, { repeatUntil: '2028-01-08' });

      const { body: firstPage } = await coordinator.api.get(
        `/api/conferences?${query}`,
      );
      const remaining = await listConferences(
        coordinator,
        `?${query}&cursor=${firstPage.nextCursor}`,
      );

      expect(remaining).toHaveLength(3);
      expect(
        new Set([...firstPage.items, ...remaining].map(({ id }) => id)).size,
      ).toBe(53);
    },
  );

  it('pages past conferences by 20', async () => {
    for (let dayOffset = -21; dayOffset < 0; dayOffset += 1) {
      await insertPastConference(server, dayOffset);
    }

    const { body: firstPage } = await coordinator.api.get(
      '/api/conferences?period=past',
    );

    expect(firstPage.items).toHaveLength(20);
    expect(
      await listConferences(
        coordinator,
        `?period=past&cursor=${firstPage.nextCursor}`,
      ),
    ).toMatchObject([{ start: '2026-12-18T17:00:00.000Z' }]);
  });
});

describe('weekly series', () => {
  let secondWeek;

  beforeEach(async () => {
    await postConference(coordinator, {
      start: '2027-03-03T07:00:00-05:00',
      end: '2027-03-03T08:00:00-05:00',
      repeatUntil: '2027-03-17',
    });
    [, secondWeek] = await listConferences(coordinator, '?period=upcoming');
  });

  it('keeps the wall-clock time across a clock change', async () => {
    expect(await listUpcoming('start')).toEqual([
      '2027-03-03T12:00:00.000Z',
      '2027-03-10T12:00:00.000Z',
      '2027-03-17T11:00:00.000Z',
    ]);
  });

  it('edits one week by default', async () => {
    await putConference(secondWeek, { title: 'Guest lecture' });

    expect(await listUpcoming('title')).toEqual([
      'Grand Rounds',
      'Guest lecture',
      'Grand Rounds',
    ]);
  });

  it('moves the following weeks on request', async () => {
    await putConference(secondWeek, {
      start: '2027-03-11T09:00:00-05:00',
      end: '2027-03-11T10:00:00-05:00',
      scope: 'following',
    });

    expect(await listUpcoming('start')).toEqual([
      '2027-03-03T12:00:00.000Z',
      '2027-03-11T14:00:00.000Z',
      '2027-03-18T13:00:00.000Z',
    ]);
  });

  it('deletes the following weeks on request', async () => {
    await coordinator.api.delete(
      `/api/conferences/${secondWeek.id}?scope=following`,
    );

    expect(await listUpcoming('start')).toEqual(['2027-03-03T12:00:00.000Z']);
  });
});

describe.each([
  ['PUT', ''],
  ['DELETE', ''],
  ['GET', '/code'],
  ['GET', '/projector-link'],
  ['GET', '/roster'],
  ['POST', '/corrections'],
])('access to %s /api/conferences/:id%s', (method, suffix) => {
  async function getStatus(user) {
    const conference = await createConference(coordinator);
    const resident = await server.createUser('gme');
    const body = {
      PUT: { ...conference, locationId: user.program.locationIds['Main OR'] },
      POST: { userId: resident.id, action: 'add', reason: 'No phone' },
    }[method];
    const path = `/api/conferences/${conference.id}${suffix}`;
    return (await user.api.sendRequest(method, path, body)).status;
  }

  it('is a 404 for the coordinator of another program', async () => {
    const program = await server.createProgram();

    expect(
      await getStatus(await server.createUser('coordinator', { program })),
    ).toBe(404);
  });

  it('is a 403 for a trainee', async () => {
    expect(await getStatus(await server.createUser('gme'))).toBe(403);
  });
});
