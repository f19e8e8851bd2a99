import {
  formatMonthDay,
  isDateInRange,
  type DateRange,
  type LocalDateTime,
} from '../common';
import type { Violation } from '../dutyHours';
import {
  hasSameHourFields,
  isCounted,
  type HourEntry,
  type HourFields,
} from '../hours';
import type {
  DraftShift,
  PlannedShift,
  PublishedShift,
  ScheduleDraft,
  ShiftConflict,
} from './draft';
import { findOverlaps, isDraftShift, type Blocker } from './findOverlaps';
import { forecastSchedule } from './forecastSchedule';
import { matchShifts } from './matchShifts';
import { buildPlannedEntry, getShiftLockReason } from './transitions';

export interface SchedulePlanContext {
  /** The trainee's entries that share a 28-day window with `range`. */
  entries: readonly HourEntry[];
  publishedByEntryId: ReadonlyMap<string, HourFields>;
  /** The dates of the whole draft, over all of its trainees. */
  range: DateRange;
  /** ISO instant, stored as `updatedAt`. */
  now: string;
  /** Converts an ISO instant to the program's time zone. */
  toLocal(instant: string): LocalDateTime;
}

/** The effect of publishing a draft on one trainee. */
export interface SchedulePlan {
  shifts: PlannedShift[];
  conflicts: ShiftConflict[];
  /** The scheduled entries within the dates of a file that it does not list. */
  omitted: HourEntry[];
  withdrawn: HourEntry[];
  forecast: Violation[];
}

function classifyShift(
  shift: DraftShift,
  match: PublishedShift | undefined,
  { editedEntry }: ScheduleDraft,
): PlannedShift | ShiftConflict {
  const lockReason = match && getShiftLockReason(match.entry.status);
  if (editedEntry && match?.entry.version !== editedEntry.version) {
    return {
      shift,
      message:
        lockReason ??
        'This shift was changed or withdrawn after you opened it.',
    };
  }
  if (!match) {
    return { change: 'new', shift };
  }
  const { entry, published } = match;
  if (hasSameHourFields(shift, published) || hasSameHourFields(shift, entry)) {
    return { change: 'unchanged', shift, entry };
  }
  return lockReason
    ? { shift, message: lockReason }
    : { change: 'changed', shift, entry };
}

function describeOverlap(
  blocker: Blocker,
  { source }: ScheduleDraft,
  { toLocal }: SchedulePlanContext,
): string {
  const times = `${formatMonthDay(blocker.date)}, ${toLocal(blocker.start).time}–${toLocal(blocker.end).time}`;
  if (isDraftShift(blocker)) {
    const label = source === 'file' ? `row ${blocker.row}` : 'the new shift';
    return `This overlaps ${label}, on ${times}.`;
  }
  return isCounted(blocker)
    ? `This overlaps hours that the trainee logged on ${times}.`
    : `This overlaps the shift already scheduled on ${times}.`;
}

/** Every shift of `draft` must belong to the trainee of `context.entries`. */
export function planSchedule(
  draft: ScheduleDraft,
  context: SchedulePlanContext,
): SchedulePlan {
  const { entries, publishedByEntryId, range, now } = context;
  const matches = matchShifts(
    draft,
    entries
      .filter(entry => entry.source === 'scheduled')
      .map(entry => ({
        entry,
        published: publishedByEntryId.get(entry.id) ?? entry,
      })),
  );
  const results = draft.shifts.map(shift =>
    classifyShift(shift, matches.get(shift), draft),
  );
  const candidates = results.filter(result => 'change' in result);
  const conflicts = results.filter(result => 'message' in result);

  const matchedIds = new Set(
    [...matches.values()].map(({ entry }) => entry.id),
  );
  // An unreadable row could be any shift, so none is known to be omitted.
  const isWholeFile = draft.source === 'file' && !draft.unreadableRows?.length;
  const isOmitted = (entry: HourEntry): boolean =>
    isWholeFile &&
    entry.status === 'scheduled' &&
    isDateInRange(entry.date, range) &&
    !matchedIds.has(entry.id);
  const omitted = entries.filter(isOmitted);
  const withdrawn = draft.withdrawsOmitted ? omitted : [];

  const overlaps = findOverlaps(
    candidates,
    draft.withdrawsOmitted
      ? entries.filter(entry => !isOmitted(entry))
      : entries,
  );
  overlaps.forEach((blocker, shift) =>
    conflicts.push({
      shift,
      message: describeOverlap(blocker, draft, context),
    }),
  );

  const shifts = candidates.filter(({ shift }) => !overlaps.has(shift));
  const forecast = forecastSchedule(
    entries,
    shifts.map(planned => buildPlannedEntry(planned, now)),
    withdrawn,
  );
  return { shifts, conflicts, omitted, withdrawn, forecast };
}
