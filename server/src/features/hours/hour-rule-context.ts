import {
  addDays,
  getVisibleRange,
  MAX_HOURS_QUEUE_AGE_MS,
  type HourRuleContext,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import {
  getEffectiveTime,
  type RequestContext,
} from '../../http/request-context';
import { toLocalDateTime } from '../../time-zones';
import { listEntriesById, listEntriesInRange } from './hours.queries';

// An entry lasts up to 28 h, and time zones differ by up to 26 h.
const OVERLAP_MARGIN_DAYS = 3;

/** Returns the device's date that a write of hours is validated against. */
export function getSavedDate(context: RequestContext): string {
  const effectiveTime = getEffectiveTime(context, MAX_HOURS_QUEUE_AGE_MS);
  return toLocalDateTime(effectiveTime, context.timeZone).date;
}

/** Loads the entries in `entryIds` and all that an edit could overlap. */
export async function loadHourRuleContext(
  transaction: Queryable,
  context: RequestContext,
  entryIds: readonly string[],
): Promise<HourRuleContext> {
  const { user, now, timeZone } = context;
  const today = getSavedDate(context);
  const visibleRange = getVisibleRange(today);

  const nearbyEntries = await listEntriesInRange(transaction, user.id, {
    from: addDays(visibleRange.from, -OVERLAP_MARGIN_DAYS),
    to: addDays(today, OVERLAP_MARGIN_DAYS),
  });
  const missingIds = entryIds.filter(
    id => !nearbyEntries.some(entry => entry.id === id),
  );
  const otherEntries = await listEntriesById(transaction, user.id, missingIds);

  return {
    userId: user.id,
    now: now.toISOString(),
    today,
    // An error message must not disclose a shift beyond the visible range.
    entries: [...nearbyEntries, ...otherEntries].filter(
      entry => entry.status !== 'scheduled' || entry.date <= visibleRange.to,
    ),
    toLocal: instant => toLocalDateTime(instant, timeZone),
  };
}
