import { expect, it } from 'vitest';
import { downloadCsvRows, insertShifts } from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';
import { timeZoneSchema } from '../../time-zones';

const server = setUpTestServer();

// PostgreSQL reads an abbreviation as a fixed offset, and Intl as a region.
it.each(['America/Chicago', 'CST', 'PST', 'CET', 'IST'])(
  'exports the local time of a summer shift for a program created with %s',
  async zoneName => {
    const program = await server.createProgram({
      timeZone: timeZoneSchema.parse(zoneName),
    });
    const resident = await server.createUser('gme', { program });
    const coordinator = await server.createUser('coordinator', { program });
    await insertShifts(server, resident, [0], {
      date: '2026-08-03',
      startTime: '06:00',
    });

    const [row] = await downloadCsvRows(coordinator, '/api/reports/hours');

    expect(row.Start).toBe('2026-08-03 06:00');
  },
);
