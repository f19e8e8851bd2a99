import { expect, it } from 'vitest';
import { downloadCsvRows, insertShifts } from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();

it('gives a caution the same period in every range that it touches', async () => {
  const coordinator = await server.createUser('coordinator');
  const everyThirdDay = Array.from(
    { length: 30 },
    (_, index) => -2 - 3 * index,
  );
  await insertShifts(server, await server.createUser('gme'), everyThirdDay, {
    startTime: '06:00',
    endTime: '06:00',
  });
  const path = '/api/reports/violations';

  const defaultRangeRows = await downloadCsvRows(coordinator, path);
  const januaryRows = await downloadCsvRows(
    coordinator,
    `${path}?from=2027-01-01`,
  );

  expect(defaultRangeRows).toMatchObject([
    { Kind: 'Caution', From: '2026-10-11' },
  ]);
  expect(januaryRows).toEqual(defaultRangeRows);
});
