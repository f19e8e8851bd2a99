import { HOUR_MS } from '../common';
import { getDurationMs, type TimeInterval } from '../hours';

/** Call once on a total, so that rounding errors do not accumulate. */
export function roundToQuarterHours(durationMs: number): number {
  return Math.round((durationMs * 4) / HOUR_MS) / 4;
}

export function measureHours(interval: TimeInterval): number {
  return roundToQuarterHours(getDurationMs(interval));
}
