import { addDays, listDates } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import { insertHourEntries } from '../../../../dev/database/records';
import { TODAY } from '../../../test/fake-clock';
import { postEntry } from '../../../test/hour-entries';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const TEXT = 'Two residents were out sick.';
let resident;
let entries;
let violation;

async function listViolations() {
  return (await resident.api.get('/api/violations')).body.items;
}

function putExplanation(user, text) {
  return user.api.put('/api/violations/explanation', {
    rule: violation.rule,
    entryIds: violation.entryIds,
    text,
  });
}

beforeEach(async () => {
  resident = await server.createUser('gme');
  const dates = listDates({
    from: addDays(TODAY, -26),
    to: addDays(TODAY, -1),
  });
  entries = await insertHourEntries(
    server.database,
    resident,
    dates.map(date => ({ date, startTime: '08:00', endTime: '16:00' })),
  );
  [violation] = await listViolations();
  await putExplanation(resident, TEXT);
});

it('survives changes to the entries of its violation', async () => {
  await resident.api.delete(`/api/hour-entries/${entries.at(-1).id}?version=1`);
  await postEntry(resident);

  expect(await listViolations()).toMatchObject([
    { periodEnd: TODAY, explanation: TEXT },
  ]);
});

it('is removed by an empty text', async () => {
  await putExplanation(resident, ' ');

  expect(await listViolations()).toMatchObject([{ explanation: null }]);
});

it('cannot be set by another trainee', async () => {
  expect(
    (await putExplanation(await server.createUser('gme'), 'Other')).status,
  ).toBe(404);
});

it('is audited without its text', async () => {
  const events = await server.listAuditEvents(violation.id);

  expect(events.map(({ after }) => after)).toEqual([
    {
      rule: 'day_off_1_in_7',
      periodStart: '2026-12-13',
      periodEnd: '2027-01-07',
    },
  ]);
});
