import {
  addDays,
  ApiError,
  assertValidDuration,
  countDaysBetween,
  formatMonthDay,
  HOUR_MS,
  type HourFields,
  type LocalDateTime,
  type ShiftFields,
  type ZonedShift,
} from '@wardtally/domain';
import { toInstant, toLocalDateTime } from '../../time-zones';

/**
 * Converts between wall times and instants for the duration of one request.
 * Results are cached: zone lookups are slow, and a schedule has few distinct times.
 */
export class ShiftTimeConverter {
  private readonly localByInstant = new Map<string, LocalDateTime>();
  private readonly instantByLocal = new Map<string, string>();

  constructor(private readonly timeZone: string) {}

  toLocal(instant: string): LocalDateTime {
    const local =
      this.localByInstant.get(instant) ??
      toLocalDateTime(instant, this.timeZone);
    this.localByInstant.set(instant, local);
    return local;
  }

  toZonedShift({ date, start, end, locationId, type }: HourFields): ZonedShift {
    const localStart = this.toLocal(start);
    const localEnd = this.toLocal(end);
    return {
      date,
      start,
      end,
      startTime: localStart.time,
      endTime: localEnd.time,
      endDayOffset: countDaysBetween(localStart.date, localEnd.date),
      locationId,
      type,
    };
  }

  /** Throws a 422 if a time does not exist or the duration is invalid. */
  toHourFields(shift: ShiftFields): HourFields {
    const { date, locationId, type } = shift;
    const start = this.resolveInstant(date, shift.startTime);
    const end = this.resolveInstant(
      addDays(date, shift.endDayOffset),
      shift.endTime,
    );
    assertValidDuration({ start, end });
    return { date, start, end, locationId, type };
  }

  private resolveInstant(date: string, time: string): string {
    const key = `${date}T${time}`;
    const instant =
      this.instantByLocal.get(key) ?? this.findFirstInstant(date, time);
    this.instantByLocal.set(key, instant);
    return instant;
  }

  private findFirstInstant(date: string, time: string): string {
    const instant = toInstant({ date, time }, this.timeZone);
    if (this.toLocal(instant).time !== time) {
      throw new ApiError(
        422,
        'nonexistent_time',
        `There is no ${time} on ${formatMonthDay(date)}, because the clocks go forward.`,
      );
    }
    // Luxon resolves a repeated hour by the current season, so its result varies.
    const hourEarlier = new Date(Date.parse(instant) - HOUR_MS).toISOString();
    return this.toLocal(hourEarlier).time === time ? hourEarlier : instant;
  }
}
