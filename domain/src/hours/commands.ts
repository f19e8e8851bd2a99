// Each command validates a trainee's change and returns the resulting entry,
// or throws an ApiError.
import { ApiError, assertVersion, getRecordById } from '../common';
import { isDateEditable } from './editWindow';
import type { HourEntry, HourEntryUpdate, NewHourEntry } from './schemas';
import {
  applyHourFields,
  applyHourStatus,
  buildManualEntry,
  hasSameStart,
} from './transitions';
import {
  assertDateEditable,
  assertDateMatchesStart,
  assertNoOverlap,
  assertValidDuration,
  isCounted,
  type HourRuleContext,
} from './validation';

export function getHourEntry(id: string, context: HourRuleContext): HourEntry {
  return getRecordById(context.entries, id, 'entry');
}

/** A scheduled shift blocks a save only if the trainee could and can edit it. */
function listBlockingEntries({
  entries,
  today,
  arrivalDate,
}: HourRuleContext): HourEntry[] {
  return entries.filter(
    entry =>
      isCounted(entry) ||
      (entry.status === 'scheduled' &&
        isDateEditable(entry.date, today) &&
        isDateEditable(entry.date, arrivalDate)),
  );
}

function assertModifiable(
  entry: HourEntry,
  version: number,
  context: HourRuleContext,
): void {
  assertDateEditable(entry.date, context.today);
  assertVersion(entry, version, 'entry');
}

export function createHourEntry(
  input: NewHourEntry,
  context: HourRuleContext,
): HourEntry {
  assertDateEditable(input.date, context.today);
  assertValidDuration(input);
  assertDateMatchesStart(input, context);
  const entry = buildManualEntry(input, context.userId, context.now);
  assertNoOverlap(entry, listBlockingEntries(context), context);
  return entry;
}

export function updateHourEntry(
  entry: HourEntry,
  update: HourEntryUpdate,
  context: HourRuleContext,
): HourEntry {
  assertModifiable(entry, update.version, context);
  const updatedEntry = applyHourFields(entry, update, context.now);
  if (updatedEntry === entry) {
    return entry;
  }
  assertDateEditable(update.date, context.today);
  assertValidDuration(update);
  // An unchanged start keeps the date of the time zone it was logged in.
  if (!hasSameStart(entry, update)) {
    assertDateMatchesStart(update, context);
  }
  assertNoOverlap(updatedEntry, listBlockingEntries(context), context);
  return updatedEntry;
}

export function approveHourEntry(
  entry: HourEntry,
  version: number,
  context: HourRuleContext,
): HourEntry {
  assertModifiable(entry, version, context);
  if (entry.status === 'did_not_work') {
    throw new ApiError(
      422,
      'invalid_status',
      'This shift is marked “Did not work”. Undo that before approving it.',
    );
  }
  assertNoOverlap(entry, context.entries.filter(isCounted), context);
  return applyHourStatus(entry, 'approved', context.now);
}

export function markDidNotWork(
  entry: HourEntry,
  version: number,
  context: HourRuleContext,
): HourEntry {
  assertModifiable(entry, version, context);
  if (entry.source !== 'scheduled') {
    throw new ApiError(
      422,
      'invalid_source',
      'Only a scheduled shift can be marked “Did not work”. Delete this entry instead.',
    );
  }
  return applyHourStatus(entry, 'did_not_work', context.now);
}

export function undoDidNotWork(
  entry: HourEntry,
  version: number,
  context: HourRuleContext,
): HourEntry {
  assertModifiable(entry, version, context);
  if (entry.status !== 'did_not_work') {
    throw new ApiError(
      422,
      'invalid_status',
      'This shift is not marked “Did not work”.',
    );
  }
  assertNoOverlap(entry, listBlockingEntries(context), context);
  return applyHourStatus(entry, 'pending', context.now);
}

export function assertHourEntryDeletable(
  entry: HourEntry,
  version: number,
  context: HourRuleContext,
): void {
  assertModifiable(entry, version, context);
  if (entry.source !== 'manual') {
    throw new ApiError(
      422,
      'invalid_source',
      'A scheduled shift cannot be deleted. Mark it “Did not work” instead.',
    );
  }
}

/** Keyed by the last path segment of POST /api/hour-entries/:id/<action>. */
export const HOUR_STATUS_ACTIONS = {
  approve: { command: approveHourEntry, status: 'approved' },
  'did-not-work': { command: markDidNotWork, status: 'did_not_work' },
  'undo-did-not-work': { command: undoDidNotWork, status: 'pending' },
} as const;
export type HourStatusAction = keyof typeof HOUR_STATUS_ACTIONS;
