import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { NOW } from '../../test/fake-clock';
import {
  buildEntryBody,
  listEntries,
  postAction,
  postEntry,
} from '../../test/hour-entries';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
let resident;
let body;
let headers;

beforeEach(async () => {
  resident = await server.createUser('gme');
  body = buildEntryBody(resident);
  headers = { 'Idempotency-Key': randomUUID() };
});

function sendCreate() {
  return resident.api.post('/api/hour-entries', body, headers);
}

describe('idempotency', () => {
  it('makes one entry when a response is lost after the commit', async () => {
    const lostResponse = await sendCreate();
    const repeatResponse = await sendCreate();

    expect(repeatResponse).toMatchObject({
      status: 201,
      body: lostResponse.body,
    });
    expect(await listEntries(resident)).toHaveLength(1);
  });

  it('makes one entry from simultaneous repeats', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, sendCreate));

    expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(201));
    expect(await server.listAuditEvents(body.id)).toHaveLength(1);
  });

  it('answers a repeat before applying the edit window', async () => {
    await sendCreate();
    server.clock.advanceBy(400 * DAY_MS);
    await server.signIn(resident);

    expect((await sendCreate()).status).toBe(201);
  });

  it('does not recreate a deleted entry', async () => {
    await sendCreate();
    await resident.api.delete(`/api/hour-entries/${body.id}?version=1`);
    await sendCreate();

    expect(await listEntries(resident)).toEqual([]);
  });

  it('rejects a key that is reused for a different request', async () => {
    await sendCreate();

    const response = await postEntry(resident, { dayOffset: -1 }, headers);

    expect(response.body.code).toBe('idempotency_key_reused');
  });

  it('scopes keys to the user', async () => {
    await sendCreate();
    const otherResident = await server.createUser('gme');

    const response = await postEntry(otherResident, {}, headers);

    expect(response.body.userId).toBe(otherResident.id);
  });

  it('does not store a rejection', async () => {
    const { body: blockingEntry } = await postEntry(resident);
    expect((await sendCreate()).status).toBe(409);

    await resident.api.delete(
      `/api/hour-entries/${blockingEntry.id}?version=1`,
    );

    expect((await sendCreate()).status).toBe(201);
  });
});

describe('audit', () => {
  it('records who changed what, with the values before and after', async () => {
    const { body: entry } = await sendCreate();
    await postAction(resident, entry, 'approve');

    expect(await server.listAuditEvents(entry.id)).toMatchObject([
      {
        action: 'hour_entry.create',
        actorId: resident.id,
        before: null,
        after: { start: entry.start },
      },
      {
        action: 'hour_entry.approve',
        before: { status: 'pending' },
        after: { status: 'approved' },
      },
    ]);
  });

  it('records both when a queued write was saved and when it arrived', async () => {
    const { body: entry } = await postEntry(
      resident,
      {},
      { 'Queued-Seconds': '3600' },
    );

    expect(await server.listAuditEvents(entry.id)).toMatchObject([
      { savedAt: '2027-01-08T16:00:00.000Z', receivedAt: NOW },
    ]);
  });
});
