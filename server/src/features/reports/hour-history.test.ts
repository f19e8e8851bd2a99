import { beforeEach, expect, it } from 'vitest';
import { NOW } from '../../../test/fake-clock';
import { postAction, postEntry } from '../../../test/hour-entries';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator, resident;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
});

function getHistory(query = '') {
  return coordinator.api.get(
    `/api/trainees/${resident.id}/hour-history${query}`,
  );
}

it('lists changes newest first, with the entry before and after', async () => {
  await postAction(resident, (await postEntry(resident)).body, 'approve');

  expect((await getHistory()).body.items).toMatchObject([
    {
      action: 'hour_entry.approve',
      before: { status: 'pending' },
      after: { status: 'approved' },
    },
    { action: 'hour_entry.create', actorName: resident.fullName, before: null },
  ]);
});

it('gives both times of a change that was queued offline', async () => {
  await postEntry(resident, { dayOffset: -1 }, { 'queued-seconds': '7200' });

  expect((await getHistory()).body.items).toMatchObject([
    { savedAt: '2027-01-08T15:00:00.000Z', receivedAt: NOW },
  ]);
});

it('continues on a second page', async () => {
  let { body: entry } = await postEntry(resident);
  for (let index = 0; index < 50; index += 1) {
    const type = index % 2 === 0 ? 'moonlighting' : 'clinical';
    entry = (
      await resident.api.put(`/api/hour-entries/${entry.id}`, {
        ...entry,
        type,
      })
    ).body;
  }

  const { nextCursor } = (await getHistory()).body;

  expect((await getHistory(`?cursor=${nextCursor}`)).body).toMatchObject({
    items: [{ action: 'hour_entry.create' }],
    nextCursor: null,
  });
});

it('refuses a malformed cursor', async () => {
  expect((await getHistory('?cursor=abcd')).status).toBe(400);
});

it('denies a coordinator’s edit of reported hours', async () => {
  const { body: entry } = await postEntry(resident);

  const response = await coordinator.api.put(`/api/hour-entries/${entry.id}`, {
    ...entry,
    type: 'moonlighting',
  });

  expect(response.status).toBe(403);
});
