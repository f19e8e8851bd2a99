import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let resident;

beforeEach(async () => {
  resident = await server.createUser('gme');
});

function changeLeave(from, to, isLeave) {
  return resident.api.put('/api/leave-days', { from, to, isLeave });
}

async function listLeaveDates(user) {
  return (await user.api.get('/api/leave-days')).body.items;
}

it('merges overlapping ranges and removes part of one', async () => {
  await changeLeave('2027-01-01', '2027-01-03', true);
  await changeLeave('2027-01-03', '2027-01-04', true);
  await changeLeave('2027-01-02', '2027-01-02', false);

  expect(await listLeaveDates(resident)).toEqual([
    '2027-01-01',
    '2027-01-03',
    '2027-01-04',
  ]);
});

it('lists no leave of another trainee', async () => {
  await changeLeave('2027-01-01', '2027-01-03', true);

  expect(await listLeaveDates(await server.createUser('gme'))).toEqual([]);
});

it.each([
  ['2027-01-03', '2027-01-01', 'invalid_range'],
  ['1900-01-01', '2027-01-01', 'outside_leave_range'],
])('rejects %s to %s', async (from, to, code) => {
  expect((await changeLeave(from, to, true)).body.code).toBe(code);
});
