import { hash } from 'node:crypto';
import {
  buildPlannedEntry,
  getDateBounds,
  padByWindow,
  planSchedule,
  type Person,
  type ScheduleDraft,
  type SchedulePlan,
  type ShiftCounts,
} from '@wardtally/domain';
import type { Queryable } from '../../../db/database';
import type { RequestContext } from '../../../http/request-context';
import { groupRowsByUser } from '../../../db/user-lookup';
import { ShiftTimeConverter } from '../shift-time-converter';
import type { EntryChange } from '../shifts/shift-changes';
import {
  getPublishedByEntryId,
  listEntriesOfUsers,
  listActiveResidents,
} from './plans.queries';

export interface TraineePlan extends SchedulePlan {
  trainee: Person;
}

export function listDraftUserIds({ shifts }: ScheduleDraft): string[] {
  return [...new Set(shifts.map(shift => shift.userId))];
}

/** Compares `draft` with the stored entries. The plans are ordered by trainee name. */
export async function loadPlans(
  database: Queryable,
  { user, now }: RequestContext,
  draft: ScheduleDraft,
): Promise<TraineePlan[]> {
  const { shifts, editedEntry } = draft;
  if (shifts.length === 0) {
    return [];
  }
  const userIds = listDraftUserIds(draft);
  const dates = [...new Set(shifts.map(shift => shift.date))];
  const range = getDateBounds(
    editedEntry ? [...dates, editedEntry.date] : dates,
  );
  const paddedRange = padByWindow(range);

  const trainees = await listActiveResidents(database, user.programId, userIds);
  const publishedByEntryId = await getPublishedByEntryId(
    database,
    userIds,
    paddedRange,
  );
  // A trainee's edits can move a published shift out of the range.
  const entries = await listEntriesOfUsers(database, userIds, paddedRange, [
    ...publishedByEntryId.keys(),
  ]);

  const converter = new ShiftTimeConverter(user.programTimeZone);
  const getUserShifts = groupRowsByUser(shifts);
  const getUserEntries = groupRowsByUser(entries);
  return trainees.map(trainee => ({
    trainee,
    ...planSchedule(
      { ...draft, shifts: getUserShifts(trainee.id) },
      {
        entries: getUserEntries(trainee.id),
        publishedByEntryId,
        range,
        now: now.toISOString(),
        toLocal: instant => converter.toLocal(instant),
      },
    ),
  }));
}

export function countShifts(plans: readonly SchedulePlan[]): ShiftCounts {
  const counts = { new: 0, changed: 0, withdrawn: 0, unchanged: 0 };
  for (const { shifts, withdrawn } of plans) {
    counts.withdrawn += withdrawn.length;
    for (const { change } of shifts) {
      counts[change] += 1;
    }
  }
  return counts;
}

export function listEntryChanges(
  plans: readonly SchedulePlan[],
  now: Date,
): EntryChange[] {
  const updatedAt = now.toISOString();
  return plans.flatMap(({ shifts, withdrawn }) => [
    ...withdrawn.map((before): EntryChange => ({ verb: 'withdraw', before })),
    ...shifts
      .filter(({ change }) => change !== 'unchanged')
      .map((planned): EntryChange => {
        const after = buildPlannedEntry(planned, updatedAt);
        return planned.entry
          ? { verb: 'reschedule', before: planned.entry, after }
          : { verb: 'schedule', after };
      }),
  ]);
}

/**
 * Covers the writes and the broken rules. Other activity, such as a trainee
 * approving an unchanged shift, does not outdate a preview.
 */
export function computeChecksum(plans: readonly SchedulePlan[]): string {
  const effects = plans.map(({ shifts, withdrawn, forecast }) => [
    shifts
      .filter(({ change }) => change !== 'unchanged')
      .map(({ shift, entry }) => [shift, entry?.id, entry?.version]),
    withdrawn.map(({ id, version }) => [id, version]),
    forecast.map(({ rule }) => rule),
  ]);
  return hash('sha256', JSON.stringify(effects));
}
