import { addDays, DAY_MS, findViolations, listDates } from '@wardtally/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertHourEntries } from '../../../../dev/database/records';
import { NOW, TODAY } from '../../../test/fake-clock';
import {
  buildEntryBody,
  listEntries,
  postAction,
  postEntry,
} from '../../../test/hour-entries';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();

async function listViolations(user) {
  const violations = [];
  let cursor = null;
  do {
    const { body } = await user.api.get(
      `/api/violations${cursor ? `?cursor=${cursor}` : ''}`,
    );
    violations.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return violations;
}

function putEntry(user, { id, version }, options) {
  return user.api.put(`/api/hour-entries/${id}`, {
    ...buildEntryBody(user, options),
    version,
  });
}

describe('a short rest', () => {
  let resident;
  let entries;

  beforeEach(async () => {
    resident = await server.createUser('gme');
    entries = [
      (await postEntry(resident, { dayOffset: -1, time: '11:00' })).body,
      (await postEntry(resident, { time: '06:00' })).body,
    ];
  });

  it('is saved and reported with its entries', async () => {
    expect(await listViolations(resident)).toMatchObject([
      {
        rule: 'rest_8',
        periodStart: '2027-01-07',
        periodEnd: TODAY,
        measured: 7,
        limit: 8,
        entries,
      },
    ]);
  });

  it('keeps its id when its value changes', async () => {
    const [{ id }] = await listViolations(resident);
    await putEntry(resident, entries[1], { time: '05:00' });

    expect(await listViolations(resident)).toMatchObject([{ id, measured: 6 }]);
  });

  it('is removed when corrected', async () => {
    await putEntry(resident, entries[1], { time: '07:00' });

    expect(await listViolations(resident)).toEqual([]);
  });

  it('is not visible to another trainee', async () => {
    expect(await listViolations(await server.createUser('gme'))).toEqual([]);
  });
});

describe('incremental recomputation', () => {
  const HISTORY_DATES = listDates({ from: addDays(TODAY, -119), to: TODAY });

  // Averages about 80 hours and one day off a week, so that single changes
  // create, merge and split violations.
  const historyArbitrary = fc.array(
    fc.record({
      times: fc.constantFrom(
        ['06:00', '18:00'],
        ['06:00', '20:00'],
        ['07:00', '21:00'],
        ['09:00', '23:00'],
      ),
      status: fc.constantFrom(
        ...Array(5).fill('approved'),
        'pending',
        'scheduled',
      ),
      source: fc.constantFrom('manual', 'scheduled'),
    }),
    { minLength: HISTORY_DATES.length, maxLength: HISTORY_DATES.length },
  );

  const changeArbitrary = fc.record({
    action: fc.constantFrom(
      ...Array(3).fill('create'),
      'update',
      'delete',
      'approve',
      'did-not-work',
      'undo-did-not-work',
    ),
    // The clock moves to this day, so that changes occur throughout the history.
    dayOffset: fc.integer({ min: -110, max: 0 }),
    entryIndex: fc.nat(13),
    time: fc.constantFrom('06:00', '18:00', '20:00', '21:00', '23:00'),
    hours: fc.constantFrom(0.5, 7, 9, 10, 12),
    type: fc.constantFrom('clinical', 'moonlighting', 'at_home_call'),
  });

  async function applyChange(user, { action, entryIndex, ...options }) {
    server.clock.setTime(Date.parse(NOW) + options.dayOffset * DAY_MS);
    const entries = await listEntries(user);
    const entry = entries[entryIndex % entries.length];
    switch (action) {
      case 'create':
        return postEntry(user, options);
      case 'update':
        return putEntry(user, entry, options);
      case 'delete':
        return user.api.delete(
          `/api/hour-entries/${entry.id}?version=${entry.version}`,
        );
      default:
        return postAction(user, entry, action);
    }
  }

  function normalizeViolations(violations) {
    return violations
      .map(({ rule, periodStart, periodEnd, measured, limit, entryIds }) =>
        JSON.stringify([
          rule,
          periodStart,
          periodEnd,
          measured,
          limit,
          entryIds,
        ]),
      )
      .sort();
  }

  it('equals a computation over the whole history after any sequence of changes', async () => {
    const seenRules = new Set();
    const property = fc.asyncProperty(
      fc.noBias(historyArbitrary),
      fc.array(fc.noBias(changeArbitrary), { minLength: 25, maxLength: 25 }),
      async (history, changes) => {
        server.clock.setTime(NOW);
        const user = await server.createUser('gme');
        const specs = history.map(
          ({ times: [startTime, endTime], ...rest }, index) => ({
            date: HISTORY_DATES[index],
            startTime,
            endTime,
            ...rest,
          }),
        );
        await insertHourEntries(server.database, user, specs);

        for (const change of changes) {
          expect((await applyChange(user, change)).status).toBeLessThan(500);
          const allEntries = await server.database
            .selectFrom('hour_entries')
            .selectAll()
            .where('userId', '=', user.id)
            .execute();
          const expected = findViolations(allEntries);
          expect(normalizeViolations(await listViolations(user))).toEqual(
            normalizeViolations(expected),
          );
          expected.forEach(({ rule }) => seenRules.add(rule));
        }
      },
    );

    await fc.assert(property, {
      seed: 20270108,
      numRuns: 15,
      endOnFailure: true,
    });
    expect(seenRules.size).toBe(4);
  });
});
