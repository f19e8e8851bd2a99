// The editor's operations on a conference's times, in the device's time zone.
import {
  getDurationMs,
  type LocalDateTime,
  type TimeInterval,
} from '@wardtally/domain';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { fromDeviceLocal, toDeviceLocal } from '../deviceTime';

function changeInstant(instant: string, change: Partial<LocalDateTime>): Date {
  return fromDeviceLocal({ ...toDeviceLocal(instant), ...change });
}

/** One hour, from the next full hour. */
export function getDefaultInterval(now: Date): TimeInterval {
  const start = addHours(startOfHour(now), 1);
  return { start: start.toISOString(), end: addHours(start, 1).toISOString() };
}

/** Moves the end too, so that a valid duration is kept. */
export function changeStart(
  interval: TimeInterval,
  change: Partial<LocalDateTime>,
): TimeInterval {
  const start = changeInstant(interval.start, change);
  const durationMs = getDurationMs(interval);
  return {
    start: start.toISOString(),
    end:
      durationMs > 0
        ? new Date(start.getTime() + durationMs).toISOString()
        : interval.end,
  };
}

export function changeEnd(
  { start, end }: TimeInterval,
  change: Partial<LocalDateTime>,
): TimeInterval {
  return { start, end: changeInstant(end, change).toISOString() };
}
