import { addDays, listDates } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import { insertHourEntries } from '../../../../dev/database/records';
import { TODAY } from '../../../test/fake-clock';
import { listEntries } from '../../../test/hour-entries';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const FIRST_DATE = addDays(TODAY, -250);
let resident;

beforeEach(async () => {
  resident = await server.createUser('gme');
  const shifts = listDates({ from: FIRST_DATE, to: addDays(TODAY, 10) }).map(
    date => ({
      date,
      startTime: '07:00',
      endTime: '15:00',
      status: 'scheduled',
    }),
  );
  await insertHourEntries(server.database, resident, shifts);
});

it('lists 13 days back to 2 days ahead by default', async () => {
  const entries = await listEntries(resident);

  expect(entries.map(({ date }) => date)).toEqual(
    listDates({ from: '2026-12-26', to: '2027-01-10' }),
  );
});

it('never lists a shift more than 2 days ahead', async () => {
  const entries = await listEntries(resident, '?from=2027-01-10&to=2027-02-01');

  expect(entries).toMatchObject([{ date: '2027-01-10' }]);
});

it('lists nothing of another trainee', async () => {
  expect(await listEntries(await server.createUser('gme'))).toEqual([]);
});

it('pages a long range without gaps or repeats', async () => {
  const url = `/api/hour-entries?from=${FIRST_DATE}`;
  const { body: firstPage } = await resident.api.get(url);
  const { body: secondPage } = await resident.api.get(
    `${url}&cursor=${firstPage.nextCursor}`,
  );

  expect(
    [...firstPage.items, ...secondPage.items].map(({ date }) => date),
  ).toEqual(listDates({ from: FIRST_DATE, to: '2027-01-10' }));
  expect(secondPage.nextCursor).toBeNull();
});

it('rejects an invalid cursor', async () => {
  expect((await resident.api.get('/api/hour-entries?cursor=abc')).status).toBe(
    400,
  );
});
