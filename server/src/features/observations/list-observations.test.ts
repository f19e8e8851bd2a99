import { DAY_MS } from '@wardtally/domain';
import { describe, expect, it } from 'vitest';
import { insertObservationFromSpec } from '../../../../dev/database/observations';
import { NOW } from '../../../test/fake-clock';
import { setUpObservationFixture } from '../../../test/observations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);

/** Inserts one rating a day and returns the ids, oldest first. */
async function insertDailyRatings(dayCount) {
  const ids = [];
  for (let ageDays = dayCount; ageDays > 0; ageDays -= 1) {
    const { id } = await insertObservationFromSpec(server.database, {
      trainee: fixture.resident,
      supervisor: fixture.supervisor,
      epa: fixture.epas[0],
      observedAt: new Date(Date.parse(NOW) - ageDays * DAY_MS),
      rating: { level: 2, comment: '' },
    });
    ids.push(id);
  }
  return ids;
}

describe('the list', () => {
  it('shows an observation to its supervisor and to the coordinator', async () => {
    const { body } = await fixture.postOnDevice();
    const coordinator = await server.createUser('coordinator');

    expect(await fixture.listObservations(fixture.supervisor)).toEqual([body]);
    expect(await fixture.listObservations(coordinator)).toEqual([body]);
  });

  it.each(['gme', 'faculty'])('hides it from another %s user', async role => {
    await fixture.postOnDevice();
    const user = await server.createUser(role);

    expect(
      await fixture.listObservations(user, `?traineeId=${fixture.resident.id}`),
    ).toEqual([]);
  });

  it('hides it from the coordinator of another program', async () => {
    await fixture.postOnDevice();
    const program = await server.createProgram();
    const coordinator = await server.createUser('coordinator', { program });

    expect(await fixture.listObservations(coordinator)).toEqual([]);
  });

  it('filters by trainee', async () => {
    await fixture.postOnDevice();
    const { id } = await server.createUser('gme');

    expect(
      await fixture.listObservations(fixture.supervisor, `?traineeId=${id}`),
    ).toEqual([]);
  });

  it('counts a request as open for 14 days', async () => {
    const { body: expiredRequest } = await fixture.postRequest();
    await fixture.advanceDays(1);
    const { body: openRequest } = await fixture.postRequest();
    await fixture.advanceDays(13);

    const { supervisor } = fixture;
    expect(await fixture.listObservations(supervisor, '?filter=open')).toEqual([
      openRequest,
    ]);
    expect(
      await fixture.listObservations(supervisor, '?filter=closed'),
    ).toEqual([expiredRequest]);
  });

  it('pages from newest to oldest without gaps or repeats', async () => {
    const ids = await insertDailyRatings(25);

    const { body: firstPage } =
      await fixture.resident.api.get('/api/observations');
    const secondPageItems = await fixture.listObservations(
      fixture.resident,
      `?cursor=${firstPage.nextCursor}`,
    );

    expect(
      [...firstPage.items, ...secondPageItems].map(({ id }) => id),
    ).toEqual(ids.toReversed());
  });
});

describe('progress', () => {
  it('has the level of each rating in words', async () => {
    await fixture.postOnDevice({ level: 3 });

    expect(await fixture.listProgress()).toMatchObject([
      {
        epaId: fixture.epas[0].id,
        points: [
          {
            level: 3,
            levelCount: 4,
            levelLabel: 'Needed indirect supervision',
          },
        ],
      },
    ]);
  });

  it('counts every rating and lists the latest 12, oldest first', async () => {
    const ids = await insertDailyRatings(14);

    const [{ observationCount, points }] = await fixture.listProgress();

    expect(observationCount).toBe(14);
    expect(points.map(point => point.observationId)).toEqual(ids.slice(2));
  });

  it('leaves out unanswered requests', async () => {
    await fixture.postRequest();

    expect(await fixture.listProgress()).toEqual([]);
  });
});
