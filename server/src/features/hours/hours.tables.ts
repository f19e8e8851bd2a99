import type { HourEntry } from '@wardtally/domain';

export interface HoursTables {
  hour_entries: HourEntry;
}
