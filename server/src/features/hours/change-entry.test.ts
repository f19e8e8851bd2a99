import { DAY_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertScheduledShift,
  listEntries,
  postAction,
  postEntry,
} from '../../../test/hour-entries';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let resident;

beforeEach(async () => {
  resident = await server.createUser('gme');
});

async function createEntry(options?) {
  return (await postEntry(resident, options)).body;
}

async function applyAction(entry, action) {
  return (await postAction(resident, entry, action)).body;
}

function putEntry(entry, changes, headers?) {
  return resident.api.put(
    `/api/hour-entries/${entry.id}`,
    { ...entry, ...changes },
    headers,
  );
}

function deleteEntry(user, { id, version }) {
  return user.api.delete(`/api/hour-entries/${id}?version=${version}`);
}

async function postBatch(route, entries) {
  return (await resident.api.post(`/api/hour-entries/${route}`, { entries }))
    .body;
}

describe('update', () => {
  it('moves an approved entry back to pending and keeps its source', async () => {
    const shift = await applyAction(
      await insertScheduledShift(server, resident, -1),
      'approve',
    );

    const { body } = await putEntry(shift, { type: 'moonlighting' });

    expect(body).toMatchObject({
      status: 'pending',
      source: 'scheduled',
      version: 3,
    });
  });

  it('does nothing when no field changed', async () => {
    const entry = await applyAction(await createEntry(), 'approve');

    const { body } = await putEntry(entry, {
      start: '2027-01-08T07:00:00-05:00',
    });

    expect(body).toEqual(entry);
    expect(await server.listAuditEvents(entry.id)).toHaveLength(2);
  });

  it('rejects a stale version', async () => {
    const entry = await createEntry();
    await putEntry(entry, { type: 'moonlighting' });

    expect((await putEntry(entry, { type: 'at_home_call' })).status).toBe(409);
    expect(await listEntries(resident)).toMatchObject([
      { type: 'moonlighting' },
    ]);
  });

  it('keeps the date of an unchanged start in another time zone', async () => {
    const entry = await createEntry({ dayOffset: -1, time: '01:00' });

    const { body } = await putEntry(
      entry,
      { type: 'moonlighting' },
      { 'Time-Zone': 'America/Los_Angeles' },
    );

    expect(body).toMatchObject({ date: '2027-01-07', type: 'moonlighting' });
  });

  it.each([-40, -14, 1])(
    'rejects an entry at day offset %i',
    async dayOffset => {
      const shift = await insertScheduledShift(server, resident, dayOffset);

      expect((await putEntry(shift, { type: 'moonlighting' })).body.code).toBe(
        'outside_edit_window',
      );
    },
  );
});

describe('status', () => {
  it('"did not work" can be undone, to pending', async () => {
    const shift = await applyAction(
      await insertScheduledShift(server, resident, -1),
      'did-not-work',
    );
    expect(shift.status).toBe('did_not_work');

    expect((await applyAction(shift, 'undo-did-not-work')).status).toBe(
      'pending',
    );
  });

  it('"did not work" cannot be undone over other hours', async () => {
    const shift = await applyAction(
      await insertScheduledShift(server, resident, 0),
      'did-not-work',
    );
    await createEntry();

    expect((await applyAction(shift, 'undo-did-not-work')).code).toBe(
      'overlap',
    );
  });

  it('"did not work" is rejected for a manual entry', async () => {
    expect((await applyAction(await createEntry(), 'did-not-work')).code).toBe(
      'invalid_source',
    );
  });

  it('a scheduled shift cannot be approved while it overlaps real hours', async () => {
    const shift = await insertScheduledShift(server, resident, 1);
    await createEntry({ time: '19:00', hours: 13 });
    server.clock.advanceBy(DAY_MS);
    await server.signIn(resident);

    expect((await applyAction(shift, 'approve')).code).toBe('overlap');
  });

  it('a shift more than two days ahead is not found', async () => {
    const shift = await insertScheduledShift(server, resident, 3);

    expect((await postAction(resident, shift, 'approve')).status).toBe(404);
  });
});

describe('delete', () => {
  it('removes a manual entry', async () => {
    await deleteEntry(resident, await createEntry());

    expect(await listEntries(resident)).toEqual([]);
  });

  it('rejects a scheduled shift', async () => {
    const shift = await insertScheduledShift(server, resident, -1);

    expect((await deleteEntry(resident, shift)).body.code).toBe(
      'invalid_source',
    );
  });

  it('does not find another user’s entry', async () => {
    const otherResident = await server.createUser('gme');

    expect((await deleteEntry(otherResident, await createEntry())).status).toBe(
      404,
    );
  });
});

describe('batch approval', () => {
  it('approves only the listed entries', async () => {
    const listedEntry = await createEntry({ dayOffset: -13 });
    await createEntry({ dayOffset: -1 });

    await postBatch('approve-all', [listedEntry]);

    expect(await listEntries(resident)).toMatchObject([
      { status: 'approved' },
      { status: 'pending' },
    ]);
  });

  it('answers entry by entry', async () => {
    const validEntry = await createEntry({ dayOffset: -1 });
    const staleEntry = await createEntry({ dayOffset: -2 });
    await putEntry(staleEntry, { type: 'moonlighting' });

    expect(
      await postBatch('approve-all', [staleEntry, validEntry]),
    ).toMatchObject({
      approved: [{ id: validEntry.id, status: 'approved' }],
      failed: [{ id: staleEntry.id, error: { code: 'version_conflict' } }],
    });
  });

  it('approve-all takes neither today’s entries nor scheduled shifts', async () => {
    const entries = [
      await createEntry(),
      await insertScheduledShift(server, resident, -1),
    ];

    expect((await postBatch('approve-all', entries)).approved).toEqual([]);
  });

  it('approve-scheduled approves only one of two overlapping shifts', async () => {
    const shifts = [
      await insertScheduledShift(server, resident, -1),
      await insertScheduledShift(server, resident, -1),
    ];

    expect(await postBatch('approve-scheduled', shifts)).toMatchObject({
      approved: [{ id: shifts[0].id }],
      failed: [{ id: shifts[1].id, error: { code: 'overlap' } }],
    });
  });
});
