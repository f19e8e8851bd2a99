import {
  addDays,
  getScheduleWeek,
  type ScheduleFileFormat,
} from '@wardtally/domain';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import { COLUMN_LABELS } from './columns';

const COLUMN_WIDTHS = [32, 12, 8, 8, 24, 12, 14];

interface TemplateExample {
  today: string;
  email?: string;
  locationName?: string;
}

/** A day, a night, a 27-hour call and an at-home call in the next week. */
function buildExampleRows({
  today,
  email = 'resident@example.org',
  locationName = 'Main ward',
}: TemplateExample): string[][] {
  const getDate = (isoWeekday: number): string =>
    addDays(getScheduleWeek(today).to, isoWeekday);
  return [
    [email, getDate(1), '07:00', '19:00', locationName, '', 'Clinical'],
    [email, getDate(2), '19:00', '07:00', locationName, '', 'Clinical'],
    [email, getDate(4), '06:00', '09:00', locationName, getDate(5), 'Clinical'],
    [email, getDate(7), '08:00', '12:00', locationName, '', 'At-home call'],
  ];
}

export async function writeTemplate(
  format: ScheduleFileFormat,
  example: TemplateExample,
): Promise<Buffer> {
  const header = Object.values(COLUMN_LABELS);
  const rows = buildExampleRows(example);
  if (format === 'csv') {
    return Buffer.from(
      stringify([header, ...rows], { bom: true, escape_formulas: true }),
    );
  }
  return writeExcelFile(
    [header.map(value => ({ value, fontWeight: 'bold' as const })), ...rows],
    {
      sheet: 'Schedule',
      stickyRowsCount: 1,
      columns: COLUMN_WIDTHS.map(width => ({ width })),
    },
  ).toBuffer();
}
