import {
  addDays,
  getScheduleWeek,
  type ScheduleFileFormat,
} from '@wardtally/domain';
import type { SheetColumn } from '../../../sheets/sheet';
import { writeSheet } from '../../../sheets/write-sheet';
import { COLUMN_LABELS } from './columns';

const COLUMNS: SheetColumn[] = [
  { header: COLUMN_LABELS.trainee, width: 32 },
  { header: COLUMN_LABELS.date, width: 12, type: 'date' },
  { header: COLUMN_LABELS.start, width: 8 },
  { header: COLUMN_LABELS.end, width: 8 },
  { header: COLUMN_LABELS.location, width: 24 },
  { header: COLUMN_LABELS.endDate, width: 12, type: 'date' },
  { header: COLUMN_LABELS.type, width: 14 },
];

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

export function writeTemplate(
  format: ScheduleFileFormat,
  example: TemplateExample,
): Promise<Buffer> {
  const rowBatches = [buildExampleRows(example)];
  return writeSheet({ name: 'Schedule', columns: COLUMNS, rowBatches }, format);
}
