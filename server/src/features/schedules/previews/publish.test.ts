import { DAY_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildEntryBody,
  listEntries,
  postAction,
  postEntry,
} from '../../../../test/hour-entries';
import {
  buildRow,
  correctPreview,
  listShifts,
  previewRows,
  publishPreview,
  publishRows,
} from '../../../../test/schedules';
import { setUpTestServer } from '../../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let resident;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
});

function buildRows(...dayOffsets) {
  return dayOffsets.map(dayOffset => buildRow(resident, dayOffset));
}

it('gives the trainee scheduled entries up to two days ahead', async () => {
  await publishRows(coordinator, buildRows(2, 3));

  expect(await listEntries(resident)).toMatchObject([
    { date: '2027-01-10', source: 'scheduled', status: 'scheduled' },
  ]);
});

it('changes nothing when the same file is published again', async () => {
  const shifts = await publishRows(coordinator, buildRows(1, 2));

  expect(await publishRows(coordinator, buildRows(1, 2))).toEqual(shifts);
});

it('keeps the id of a changed shift and raises its version', async () => {
  const [{ id }] = await publishRows(coordinator, buildRows(1));

  expect(
    await publishRows(coordinator, [buildRow(resident, 1, '08:00')]),
  ).toMatchObject([{ id, version: 2, startTime: '08:00' }]);
});

it('audits each shift', async () => {
  await publishRows(coordinator, buildRows(1));
  const [{ id }] = await publishRows(coordinator, [
    buildRow(resident, 1, '08:00'),
  ]);

  expect(await server.listAuditEvents(id)).toMatchObject([
    {
      action: 'hour_entry.schedule',
      actorId: coordinator.id,
      ownerId: resident.id,
    },
    {
      action: 'hour_entry.reschedule',
      before: { version: 1 },
      after: { version: 2 },
    },
  ]);
});

describe.each([
  ['approved', shift => postAction(resident, shift, 'approve')],
  ['marked', shift => postAction(resident, shift, 'did-not-work')],
  [
    'edited',
    ({ id, version }) =>
      resident.api.put(
        `/api/hour-entries/${id}`,
        buildEntryBody(resident, { dayOffset: -5, time: '09:00', version }),
      ),
  ],
])('a shift that the trainee has %s', (action, applyAction) => {
  let traineeEntry;

  beforeEach(async () => {
    const [shift] = await publishRows(coordinator, buildRows(-1));
    traineeEntry = (await applyAction(shift)).body;
  });

  it('is not revived by the same file', async () => {
    await publishRows(coordinator, buildRows(-1));

    expect(await listEntries(resident)).toEqual([traineeEntry]);
  });

  it('is no problem in the same file', async () => {
    expect(await previewRows(coordinator, buildRows(-1))).toMatchObject({
      shifts: [{ change: 'unchanged' }],
      problems: [],
    });
  });

  it('is not overwritten by a changed row', async () => {
    await publishRows(coordinator, [buildRow(resident, -1, '08:00')]);

    expect(await listEntries(resident)).toEqual([traineeEntry]);
  });

  it('makes a changed row a problem', async () => {
    const { problems } = await previewRows(coordinator, [
      buildRow(resident, -1, '08:00'),
    ]);

    expect(problems[0].message).toContain(
      `The trainee has ${action} this shift`,
    );
  });
});

it('does not recreate a shift that edits have moved by months', async () => {
  const [{ id }] = await publishRows(coordinator, buildRows(-90));
  await server.database
    .updateTable('hour_entries')
    .set(buildEntryBody(resident, { id, status: 'pending' }))
    .where('id', '=', id)
    .execute();

  expect(await publishRows(coordinator, buildRows(-90))).toMatchObject([
    { id },
  ]);
});

describe('a scheduled shift that a revised file omits', () => {
  let preview;

  beforeEach(async () => {
    const [, workedShift] = await publishRows(
      coordinator,
      buildRows(-2, -1, 1, 2, 3),
    );
    await postAction(resident, workedShift, 'approve');
    preview = await previewRows(coordinator, buildRows(-2, 2));
  });

  it('stays by default', async () => {
    await publishPreview(coordinator, preview);

    expect(await listShifts(coordinator)).toHaveLength(5);
  });

  it('is not withdrawn while the file has an unreadable row', async () => {
    const rows = [
      ...buildRows(-2, 2),
      buildRow(resident, 1).replace('Main', 'Mian'),
    ];
    const { body } = await correctPreview(
      coordinator,
      await previewRows(coordinator, rows),
      { kind: 'withdraw_omitted', isEnabled: true },
    );

    await publishPreview(coordinator, body);

    expect(await listShifts(coordinator)).toHaveLength(5);
  });

  it('is withdrawn on request, unless it is approved or outside the file’s dates', async () => {
    const { body } = await correctPreview(coordinator, preview, {
      kind: 'withdraw_omitted',
      isEnabled: true,
    });
    await publishPreview(coordinator, body);

    expect((await listShifts(coordinator)).map(({ date }) => date)).toEqual([
      '2027-01-06',
      '2027-01-07',
      '2027-01-10',
      '2027-01-11',
    ]);
  });
});

describe('after the preview was made', () => {
  it('publishes nothing if the trainee has approved a shift that it changes', async () => {
    const [shift] = await publishRows(coordinator, buildRows(0));
    const preview = await previewRows(coordinator, [
      buildRow(resident, 0, '08:00'),
      buildRow(resident, 1),
    ]);
    const { body: approvedEntry } = await postAction(
      resident,
      shift,
      'approve',
    );

    const { body } = await publishPreview(coordinator, preview);

    expect(body.code).toBe('preview_outdated');
    expect(await listEntries(resident)).toEqual([approvedEntry]);
  });

  it('publishes if the trainee has only logged unrelated hours', async () => {
    const preview = await previewRows(coordinator, buildRows(2));
    await postEntry(resident);

    expect((await publishPreview(coordinator, preview)).status).toBe(200);
  });

  it('publishes a shift once if two coordinators race', async () => {
    const colleague = await server.createUser('coordinator');
    const preview = await previewRows(coordinator, buildRows(1));
    const otherPreview = await previewRows(colleague, buildRows(1));

    await Promise.all([
      publishPreview(coordinator, preview),
      publishPreview(colleague, otherPreview),
    ]);

    expect(await listShifts(coordinator)).toHaveLength(1);
  });

  it('answers a repeated request with the first result', async () => {
    const preview = await previewRows(coordinator, buildRows(1));
    const headers = { 'idempotency-key': 'publish-1' };
    await publishPreview(coordinator, preview, headers);

    expect(
      (await publishPreview(coordinator, preview, headers)).body,
    ).toMatchObject({ new: 1 });
  });

  it('expires in a day', async () => {
    const preview = await previewRows(coordinator, buildRows(2));
    server.clock.advanceBy(DAY_MS);
    await server.signIn(coordinator);

    expect((await publishPreview(coordinator, preview)).status).toBe(404);
  });
});
