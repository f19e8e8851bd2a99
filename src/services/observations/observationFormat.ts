import { toDeviceLocal } from '../deviceTime';
import { formatDateWithYear } from '../format';

/** "Jan 6, 2027" in the device's time zone. */
export function formatInstantDate(instant: string): string {
  return formatDateWithYear(toDeviceLocal(instant).date);
}

/** "Level 3 of 4" */
export function formatLevel(level: number, levelCount: number): string {
  return `Level ${level} of ${levelCount}`;
}
