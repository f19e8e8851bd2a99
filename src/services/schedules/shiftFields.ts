// Works on wall times only: the phone cannot compute in the program's time zone.
import {
  addDays,
  formatHours,
  measureHours,
  type Catalog,
  type ShiftFields,
  type TimeInterval,
  type ZonedShift,
} from '@wardtally/domain';
import { HOUR_TYPE_LABELS } from '../../types/hours';
import { getLocationName } from '../catalog';
import { formatShortDate } from '../format';

export function pickShiftFields({
  date,
  startTime,
  endTime,
  endDayOffset,
  locationId,
  type,
}: ShiftFields): ShiftFields {
  return { date, startTime, endTime, endDayOffset, locationId, type };
}

/** Ignores clock changes; the preview shows the exact duration. */
export function toWallInterval({
  date,
  startTime,
  endTime,
  endDayOffset,
}: ShiftFields): TimeInterval {
  return {
    start: `${date}T${startTime}:00Z`,
    end: `${addDays(date, endDayOffset)}T${endTime}:00Z`,
  };
}

function inferEndDayOffset({ startTime, endTime }: ShiftFields): number {
  return endTime <= startTime ? 1 : 0;
}

/** The end day follows the times, unless the coordinator has set another one. */
export function changeShiftTimes(
  fields: ShiftFields,
  times: Partial<Pick<ShiftFields, 'startTime' | 'endTime'>>,
): ShiftFields {
  const nextFields = { ...fields, ...times };
  return fields.endDayOffset === inferEndDayOffset(fields)
    ? { ...nextFields, endDayOffset: inferEndDayOffset(nextFields) }
    : nextFields;
}

/** "Mon, Jan 11, 19:00 – Tue, Jan 12, 07:00" */
export function formatShiftTimes({
  date,
  startTime,
  endTime,
  endDayOffset,
}: ShiftFields): string {
  const endDate =
    endDayOffset === 0
      ? ''
      : `${formatShortDate(addDays(date, endDayOffset))}, `;
  return `${formatShortDate(date)}, ${startTime} – ${endDate}${endTime}`;
}

/** "Main OR · 12 h · Moonlighting" */
export function formatShiftDetails(
  shift: ZonedShift,
  catalog: Catalog | undefined,
): string {
  const details = [
    getLocationName(catalog, shift.locationId),
    formatHours(measureHours(shift)),
  ];
  if (shift.type !== 'clinical') {
    details.push(HOUR_TYPE_LABELS[shift.type]);
  }
  return details.join(' · ');
}

/** Formats America/New_York as "New York time". */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.replace(/^.*\//, '').replace(/_/g, ' ')} time`;
}
