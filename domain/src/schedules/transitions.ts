import { ApiError, assertVersion } from '../common';
import { pickHourFields, type HourEntry, type HourStatus } from '../hours';
import type { PlannedShift } from './draft';

const TRAINEE_ACTIONS: Record<Exclude<HourStatus, 'scheduled'>, string> = {
  pending: 'edited this shift',
  approved: 'approved this shift',
  did_not_work: 'marked this shift “Did not work”',
};

/** Returns why a coordinator cannot change a shift, or undefined if they can. */
export function getShiftLockReason(status: HourStatus): string | undefined {
  return status === 'scheduled'
    ? undefined
    : `The trainee has ${TRAINEE_ACTIONS[status]}, so it stays as it is.`;
}

export function assertShiftChangeable(
  shift: Pick<HourEntry, 'status' | 'version'>,
  expectedVersion: number,
): void {
  const lockReason = getShiftLockReason(shift.status);
  if (lockReason) {
    throw new ApiError(409, 'shift_locked', lockReason);
  }
  assertVersion(shift, expectedVersion, 'shift');
}

/** Returns the hour entry as it is after publishing. */
export function buildPlannedEntry(
  { change, shift, entry }: PlannedShift,
  updatedAt: string,
): HourEntry {
  if (change === 'unchanged') {
    return entry;
  }
  return {
    id: entry?.id ?? shift.id,
    userId: shift.userId,
    ...pickHourFields(shift),
    source: 'scheduled',
    status: 'scheduled',
    version: (entry?.version ?? 0) + 1,
    updatedAt,
  };
}
