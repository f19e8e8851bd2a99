import {
  addDays,
  resolveReportRange,
  type DateRange,
  type ReportRangeQuery,
} from '@wardtally/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import {
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import {
  toInstant,
  toLocalDateTime,
  toPostgresTimeZone,
} from '../../time-zones';

/** The program and dates that a report covers. */
export interface ReportScope {
  programId: string;
  /** The program's zone, so that a report does not depend on the device. */
  timeZone: string;
  range: DateRange;
  today: string;
  now: Date;
}

export function createReportScope(
  context: RequestContext,
  query: ReportRangeQuery,
): ReportScope {
  const today = getRequestDate(context);
  return {
    programId: context.user.programId,
    timeZone: context.user.programTimeZone,
    range: resolveReportRange(query, today),
    today,
    now: context.now,
  };
}

/** Matches the rows whose timestamp `column` falls on a date of the range. */
export function matchInstantInRange(
  column: string,
  { range, timeZone }: ReportScope,
): Expression<SqlBool> {
  const start = toInstant({ date: range.from, time: '00:00' }, timeZone);
  const end = toInstant(
    { date: addDays(range.to, 1), time: '00:00' },
    timeZone,
  );
  return sql`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;
}

/** Formats as "2027-01-08 07:00". */
export function formatLocalTimestamp(
  instant: string,
  { timeZone }: ReportScope,
): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return `${date} ${time}`;
}

/** Like formatLocalTimestamp, but in SQL, which is much faster for many rows. */
export function selectLocalTimestamp(
  column: string,
  { timeZone }: ReportScope,
): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone ${toPostgresTimeZone(timeZone)}, 'YYYY-MM-DD HH24:MI')`;
}
