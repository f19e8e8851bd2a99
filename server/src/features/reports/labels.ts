import type {
  Attendance,
  Privilege,
  ReviewPrivilege,
  Supervision,
} from '@wardtally/domain';

export const SUPERVISION_LABELS: Record<Supervision, string> = {
  direct: 'Direct supervision',
  indirect_immediate: 'Indirect, immediately available',
  indirect_available: 'Indirect, supervisor available',
  oversight: 'Oversight',
};

/** Formats "did_not_work" as "Did not work". */
export function formatEnumValue(value: string): string {
  return value[0].toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function formatPrivilegeStatus({ target, status }: Privilege): string {
  return target > 0 ? formatEnumValue(status) : 'No target set';
}

/** Returns null unless the trainee currently has a level of their own. */
export function getOverrideReason({
  override,
}: ReviewPrivilege): string | null {
  return override?.supervision ? override.reason : null;
}

export function formatAttendanceStatus(attendance: Attendance | null): string {
  if (!attendance) {
    return 'Not recorded';
  }
  if (attendance.syncedLate) {
    return 'Synced late';
  }
  return attendance.source === 'manual' ? 'Added by coordinator' : 'Scanned';
}
