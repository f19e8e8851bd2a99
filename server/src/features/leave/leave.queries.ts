import { listDates, type DateRange } from '@wardtally/domain';
import type { Queryable } from '../../db/database';

export async function listLeaveDates(
  database: Queryable,
  userId: string,
  { from, to }: DateRange,
): Promise<string[]> {
  const rows = await database
    .selectFrom('leave_days')
    .select('date')
    .where('userId', '=', userId)
    .where(eb => eb.between('date', from, to))
    .orderBy('date')
    .execute();
  return rows.map(row => row.date);
}

export async function insertLeaveDays(
  database: Queryable,
  userId: string,
  range: DateRange,
): Promise<void> {
  await database
    .insertInto('leave_days')
    .values(listDates(range).map(date => ({ userId, date })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteLeaveDays(
  database: Queryable,
  userId: string,
  { from, to }: DateRange,
): Promise<void> {
  await database
    .deleteFrom('leave_days')
    .where('userId', '=', userId)
    .where(eb => eb.between('date', from, to))
    .execute();
}
