import { upsertShifts } from '../../server/src/features/schedules/shifts/shifts.queries';
import type { SampleContext } from './context';

/** Records the scheduled shifts of the sample hours as published. */
export async function insertSampleSchedules({
  database,
}: SampleContext): Promise<void> {
  const entries = await database
    .selectFrom('hour_entries')
    .selectAll()
    .where('source', '=', 'scheduled')
    .execute();
  await upsertShifts(database, entries);
}
