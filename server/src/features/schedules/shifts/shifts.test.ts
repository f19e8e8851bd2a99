import { beforeEach, describe, expect, it } from 'vitest';
import { listEntries, postAction } from '../../../../test/hour-entries';
import {
  buildRow,
  listShifts,
  previewEdit,
  publishPreview,
  publishRows,
  withdrawShift,
} from '../../../../test/schedules';
import { setUpTestServer } from '../../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let resident;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
});

async function publishShift(dayOffset) {
  return (await publishRows(coordinator, [buildRow(resident, dayOffset)]))[0];
}

async function publishEdit(shift, changes) {
  await publishPreview(
    coordinator,
    (await previewEdit(coordinator, shift, changes)).body,
  );
}

describe('the list', () => {
  it('is limited to the requested dates', async () => {
    await publishRows(
      coordinator,
      [2, 3, 9, 10].map(day => buildRow(resident, day)),
    );

    expect(
      await listShifts(coordinator, '?from=2027-01-11&to=2027-01-17'),
    ).toMatchObject([{ date: '2027-01-11' }, { date: '2027-01-17' }]);
  });

  it('is limited to the requested trainee', async () => {
    const colleague = await server.createUser('gme');
    await publishRows(coordinator, [
      buildRow(resident, 5),
      buildRow(colleague, 5),
    ]);

    expect(
      await listShifts(coordinator, `?userId=${colleague.id}`),
    ).toMatchObject([{ userId: colleague.id }]);
  });

  it('continues on a second page', async () => {
    await publishRows(
      coordinator,
      Array.from({ length: 501 }, (_, index) => buildRow(resident, 3 + index)),
    );
    const { body } = await coordinator.api.get('/api/schedule-shifts');

    expect(
      await listShifts(coordinator, `?cursor=${body.nextCursor}`),
    ).toMatchObject([{ date: '2028-05-25' }]);
  });
});

describe('an edit', () => {
  it('moves the shift, however far', async () => {
    const shift = await publishShift(5);

    await publishEdit(shift, { date: '2027-06-01' });

    expect(await listShifts(coordinator)).toMatchObject([
      { id: shift.id, date: '2027-06-01', startTime: '07:00' },
    ]);
  });

  it('is refused from a stale version', async () => {
    const shift = await publishShift(5);
    await publishEdit(shift, { startTime: '08:00' });

    expect(
      (await previewEdit(coordinator, shift, { startTime: '09:00' })).body.code,
    ).toBe('version_conflict');
  });

  it('does not recreate a shift that was withdrawn after the preview', async () => {
    const shift = await publishShift(5);
    const { body: preview } = await previewEdit(coordinator, shift, {
      startTime: '08:00',
    });
    await withdrawShift(coordinator, shift);

    const { body } = await coordinator.api.get(
      `/api/schedule-previews/${preview.id}`,
    );

    expect(body).toMatchObject({
      shifts: [],
      problems: [{ message: expect.stringContaining('withdrawn') }],
    });
  });

  it('is refused once the trainee has approved the shift', async () => {
    const shift = await publishShift(0);
    await postAction(resident, shift, 'approve');

    expect(
      (await previewEdit(coordinator, shift, { version: 2 })).body.code,
    ).toBe('shift_locked');
  });
});

describe('a withdrawal', () => {
  it('removes the trainee’s entry', async () => {
    await withdrawShift(coordinator, await publishShift(1));

    expect(await listEntries(resident)).toEqual([]);
  });

  it('is refused once the trainee has approved the shift', async () => {
    const { body: approvedEntry } = await postAction(
      resident,
      await publishShift(0),
      'approve',
    );

    expect((await withdrawShift(coordinator, approvedEntry)).body.code).toBe(
      'shift_locked',
    );
  });
});

describe('mail to the trainee', () => {
  async function receiveText() {
    return (await server.receiveMail(resident))
      .map(({ text }) => text)
      .join('\n');
  }

  it('is one message for all visible shifts of a file', async () => {
    await publishRows(coordinator, [
      buildRow(resident, 1),
      buildRow(resident, 2, '19:00', '07:00'),
    ]);

    expect(await server.receiveMail(resident)).toMatchObject([
      {
        text: expect.stringContaining(
          'Added: Jan 9, 07:00 to 19:00, Main OR\nAdded: Jan 10, 19:00 to Jan 11, 07:00, Main OR',
        ),
      },
    ]);
  });

  it('is not sent for a shift more than two days ahead', async () => {
    await publishShift(3);

    expect(await server.receiveMail(resident)).toEqual([]);
  });

  it('is not sent again for the same file', async () => {
    await publishShift(1);
    await publishShift(1);

    expect(await server.receiveMail(resident)).toHaveLength(1);
  });

  it('gives the new and the old times of a change', async () => {
    await publishEdit(await publishShift(1), { startTime: '08:00' });

    expect(await receiveText()).toContain(
      'Changed: Jan 9, 08:00 to 19:00, Main OR\n  It was: Jan 9, 07:00',
    );
  });

  it('reports a withdrawal', async () => {
    await withdrawShift(coordinator, await publishShift(1));

    expect(await receiveText()).toContain('Removed: Jan 9, 07:00 to 19:00');
  });

  it('does not disclose where a shift moved beyond two days', async () => {
    await publishEdit(await publishShift(1), { date: '2027-01-20' });

    const text = await receiveText();

    expect(text).toContain('Removed: Jan 9');
    expect(text).not.toContain('Jan 20');
  });
});
