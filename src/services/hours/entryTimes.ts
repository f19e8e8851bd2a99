// The editor's operations on an entry's times. Each changes only the instant
// that the trainee touched, so an ambiguous daylight-saving time is preserved.
import { addDays, countDaysBetween, type HourFields } from '@wardtally/domain';
import { fromDeviceLocal, toDeviceLocal } from '../deviceTime';

/** An entry's times on the wall clock, independent of its date. */
export interface WallTimes {
  startTime: string;
  endTime: string;
  /** Days from the start's date to the end's date. */
  endDayOffset: number;
}

function toInstant(date: string, time: string): string {
  return fromDeviceLocal({ date, time }).toISOString();
}

export function getWallTimes(fields: HourFields): WallTimes {
  const start = toDeviceLocal(fields.start);
  const end = toDeviceLocal(fields.end);
  return {
    startTime: start.time,
    endTime: end.time,
    endDayOffset: countDaysBetween(start.date, end.date),
  };
}

export function buildEntryTimes(
  date: string,
  { startTime, endTime, endDayOffset }: WallTimes,
): Pick<HourFields, 'date' | 'start' | 'end'> {
  return {
    date,
    start: toInstant(date, startTime),
    end: toInstant(addDays(date, endDayOffset), endTime),
  };
}

export function changeDate(fields: HourFields, date: string): HourFields {
  if (date === fields.date) {
    return fields;
  }
  return { ...fields, ...buildEntryTimes(date, getWallTimes(fields)) };
}

export function changeStartTime(fields: HourFields, time: string): HourFields {
  const start = toDeviceLocal(fields.start);
  if (time === start.time) {
    return fields;
  }
  return { ...fields, date: start.date, start: toInstant(start.date, time) };
}

export function changeEndTime(fields: HourFields, time: string): HourFields {
  const end = toDeviceLocal(fields.end);
  return time === end.time
    ? fields
    : { ...fields, end: toInstant(end.date, time) };
}

export function changeEndDay(
  fields: HourFields,
  endDayOffset: number,
): HourFields {
  const end = toDeviceLocal(fields.end);
  const endDate = addDays(toDeviceLocal(fields.start).date, endDayOffset);
  return endDate === end.date
    ? fields
    : { ...fields, end: toInstant(endDate, end.time) };
}
