import {
  getEditableRange,
  getVisibleRange,
  MAX_QUEUE_AGE_MS,
  padByShift,
  padByWindow,
  type HourRuleContext,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import {
  getEffectiveTime,
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import { toLocalDateTime } from '../../time-zones';
import { listViolationsFrom } from '../violations/violations.queries';
import type { StoredViolation } from '../violations/violations.tables';
import { listEntriesById, listVisibleEntries } from './hours.queries';

export interface LoadedRuleContext extends HourRuleContext {
  /** Every counted entry and every violation from this date on is loaded. */
  loadedFrom: string;
  violations: readonly StoredViolation[];
}

/** Returns the device's date that a write of hours is validated against. */
export function getSavedDate(context: RequestContext): string {
  const effectiveTime = getEffectiveTime(context, MAX_QUEUE_AGE_MS);
  return toLocalDateTime(effectiveTime, context.timeZone).date;
}

/**
 * Loads the entries in `entryIds`, and enough others both to validate any edit
 * and to recompute the violations after it.
 */
export async function loadHourRuleContext(
  transaction: Queryable,
  context: RequestContext,
  entryIds: readonly string[],
): Promise<LoadedRuleContext> {
  const { user, now, timeZone } = context;
  const today = getSavedDate(context);
  const lastVisibleDate = getVisibleRange(today).to;
  const loadedFrom = padByShift(padByWindow(getEditableRange(today))).from;

  const [recentEntries, violations] = await Promise.all([
    listVisibleEntries(transaction, {
      userId: user.id,
      from: loadedFrom,
      lastVisibleDate,
    }),
    listViolationsFrom(transaction, { userId: user.id, from: loadedFrom }),
  ]);
  const missingIds = entryIds.filter(
    id => !recentEntries.some(entry => entry.id === id),
  );
  const otherEntries = await listEntriesById(transaction, user.id, missingIds);

  return {
    userId: user.id,
    now: now.toISOString(),
    today,
    arrivalDate: getRequestDate(context),
    loadedFrom,
    violations,
    // An error message must not disclose a shift beyond the visible range.
    entries: [
      ...otherEntries.filter(entry => entry.date <= lastVisibleDate),
      ...recentEntries,
    ],
    toLocal: instant => toLocalDateTime(instant, timeZone),
  };
}
