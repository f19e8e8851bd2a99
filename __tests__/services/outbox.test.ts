import { randomUUID } from 'node:crypto';
import { ApiError, DAY_MS, HOUR_MS, MINUTE_MS } from '@wardtally/domain';
import {
  approveBatchKind,
  changeStatusKind,
  createEntryKind,
  updateEntryKind,
} from '../../src/services/hours/hourOutboxKinds';
import { buildRequest } from '../../src/services/outbox/items';
import { buildFields, seedEntry } from '../support/hours';
import { TestDevice } from '../support/TestDevice';

const REJECTION = new ApiError(422, 'rejected', 'Not accepted.');
let device;
let server;
let resident;

beforeEach(async () => {
  device = await TestDevice.create();
  server = device.server;
  resident = await device.signIn('resident');
});

function buildCreate(dayOffset = 0, id = randomUUID()) {
  return buildRequest(createEntryKind, [{ id }], buildFields(dayOffset));
}

function buildApprove(id) {
  return buildRequest(changeStatusKind, [{ id }], {
    action: 'approve',
    fields: buildFields(),
  });
}

function submitRequests(...requests) {
  return device.session.outbox.submitRequests(requests);
}

async function queueOffline(...requests) {
  device.setOnline(false);
  for (const request of requests) {
    expect(await submitRequests(request)).toBe('queued');
  }
  await device.session.outbox.syncNow();
}

async function reconnectDevice() {
  await device.session.outbox.syncNow();
  device.setOnline(true);
  await device.session.outbox.syncNow();
}

function listServerEntries() {
  return server.hours.listEntries(resident.id);
}

describe('with a connection', () => {
  it('sends a write at once', async () => {
    expect(await submitRequests(buildCreate())).toBe('sent');
    expect(listServerEntries()).toHaveLength(1);
    expect(device.outboxItems).toEqual([]);
  });

  it('throws an immediate rejection to the form and keeps nothing', async () => {
    const id = randomUUID();
    server.writeErrors.push(REJECTION);

    await expect(
      submitRequests(buildCreate(0, id), buildApprove(id)),
    ).rejects.toThrow('Not accepted.');
    expect(device.outboxItems).toEqual([]);
  });

  it('does not keep the form waiting for a slow server', async () => {
    server.network.latencyMs = 10_000;

    const outcome = submitRequests(buildCreate());
    await jest.advanceTimersByTimeAsync(1000);

    expect(await outcome).toBe('queued');
  });

  it('does not cancel the first fetch of a list', async () => {
    const { queryClient } = device.session;
    const queryKey = ['hours', 'entries'];
    queryClient.prefetchQuery({
      queryKey,
      queryFn: () => new Promise(resolve => setTimeout(resolve, 100, [])),
    });

    submitRequests(buildCreate());
    await jest.advanceTimersByTimeAsync(100);

    expect(queryClient.getQueryData(queryKey)).toMatchObject([buildFields()]);
  });

  it('sends nothing that SQLite failed to store', async () => {
    jest
      .spyOn(device.sqlite, 'runAsync')
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(submitRequests(buildCreate())).rejects.toThrow('disk full');
    expect(listServerEntries()).toEqual([]);
  });
});

describe('retries', () => {
  it('make one entry when a reply is lost after the commit', async () => {
    server.network.dropsResponses = true;
    expect(await submitRequests(buildCreate())).toBe('queued');

    server.network.dropsResponses = false;
    await jest.advanceTimersByTimeAsync(1000);

    expect(listServerEntries()).toHaveLength(1);
    expect(device.outboxItems).toEqual([]);
  });

  it.each([401, 408, 429, 502, 503])(
    'continue without limit after status %i',
    async status => {
      server.writeErrors.push(
        ...Array(30).fill(new ApiError(status, 'transient', 'Later.')),
      );

      await submitRequests(buildCreate());
      await jest.advanceTimersByTimeAsync(HOUR_MS);

      expect(listServerEntries()).toHaveLength(1);
    },
  );

  it('back off exponentially', async () => {
    const transmit = jest.spyOn(server.network, 'transmit');
    device.setOnline(false);

    await submitRequests(buildCreate());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    // After 0, 1, 3, 7, 15 and 31 seconds.
    expect(transmit).toHaveBeenCalledTimes(6);
  });

  it('stop after five 500s until the user retries', async () => {
    server.writeErrors.push(
      ...Array(5).fill(new ApiError(500, 'internal', 'Broken.')),
    );
    await submitRequests(buildCreate());
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.outboxItems).toMatchObject([{ failure: { status: 500 } }]);

    await device.session.outbox.retryItem(device.outboxItems[0].id);

    expect(listServerEntries()).toHaveLength(1);
  });
});

describe('queued offline', () => {
  it('create, edit and approve end as one right record after a restart', async () => {
    const id = randomUUID();
    const editedFields = buildFields(0, '07:00', '20:30');
    await queueOffline(
      buildCreate(0, id),
      buildRequest(updateEntryKind, [{ id }], editedFields),
      buildApprove(id),
    );

    await device.restart();
    await reconnectDevice();

    expect(listServerEntries()).toMatchObject([
      { id, ...editedFields, status: 'approved', version: 3 },
    ]);
  });

  it('a write is validated against the day it was saved', async () => {
    await queueOffline(buildCreate(-13));
    jest.setSystemTime(Date.now() + 20 * DAY_MS);

    await reconnectDevice();

    expect(listServerEntries()).toHaveLength(1);
  });
});

describe('an item rejected later', () => {
  const rejectedId = randomUUID();
  const otherId = randomUUID();

  beforeEach(async () => {
    await queueOffline(
      buildCreate(0, rejectedId),
      buildApprove(rejectedId),
      buildCreate(-1, otherId),
    );
    server.writeErrors.push(REJECTION);
    await reconnectDevice();
  });

  it('does not hold up the next item', () => {
    expect(listServerEntries()).toMatchObject([{ id: otherId }]);
  });

  it('keeps its input and its dependents across a restart', async () => {
    await device.restart();

    expect(device.outboxItems).toMatchObject([
      { payload: buildFields(), failure: { message: 'Not accepted.' } },
      { kind: 'hours.changeStatus', failure: null },
    ]);
  });

  it('is discarded together with its dependents', async () => {
    await device.session.outbox.discardItem(device.outboxItems[0].id);

    expect(device.outboxItems).toEqual([]);
  });

  it('is replaced by a correction, which is not approved implicitly', async () => {
    await submitRequests(buildCreate(-2, rejectedId));

    expect(listServerEntries()[1]).toMatchObject({
      id: rejectedId,
      date: '2027-01-06',
      status: 'pending',
    });
    expect(device.outboxItems).toEqual([]);
  });

  it('stays stored when its correction is rejected too', async () => {
    server.writeErrors.push(REJECTION);

    await expect(submitRequests(buildCreate(-2, rejectedId))).rejects.toThrow(
      'Not accepted.',
    );
    expect(device.outboxItems).toMatchObject([{ payload: buildFields(-2) }]);
  });
});

it('keeps only the rejected entries of a batch approval', async () => {
  const validEntry = seedEntry(device, buildFields(-1));
  const staleEntry = {
    ...seedEntry(device, buildFields(-2), { version: 2 }),
    version: 1,
  };
  const fieldsById = {
    [validEntry.id]: buildFields(-1),
    [staleEntry.id]: buildFields(-2),
  };

  const outcome = await submitRequests(
    buildRequest(approveBatchKind, [validEntry, staleEntry], {
      status: 'pending',
      fieldsById,
    }),
  );

  expect(outcome).toBe('failed');
  expect(listServerEntries()).toMatchObject([
    { status: 'approved' },
    { status: 'pending' },
  ]);
  expect(device.outboxItems).toMatchObject([
    { records: [{ id: staleEntry.id }], failure: { code: 'version_conflict' } },
  ]);
});

describe('after sign-out', () => {
  async function signOutOffline(discardUnsent) {
    await queueOffline(buildCreate());
    await device.manager.signOut({ discardUnsent });
    device.setOnline(true);
  }

  it('a second user neither sees nor sends the first one’s items', async () => {
    await signOutOffline(false);

    const intern = await device.signIn('intern');
    await reconnectDevice();

    expect(device.outboxItems).toEqual([]);
    expect([
      ...listServerEntries(),
      ...server.hours.listEntries(intern.id),
    ]).toEqual([]);
  });

  it.each([
    ['kept', false, 1],
    ['discarded', true, 0],
  ])(
    'items that were %s are sent accordingly when their owner returns',
    async (_name, discardUnsent, expectedCount) => {
      await signOutOffline(discardUnsent);

      await device.signIn('resident');
      await reconnectDevice();

      expect(listServerEntries()).toHaveLength(expectedCount);
    },
  );
});
