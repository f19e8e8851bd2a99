import {
  NO_TARGET_LABEL,
  PRIVILEGE_STATUS_LABELS,
  SYNCED_LATE_LABEL,
  type Attendance,
  type Privilege,
} from '@wardtally/domain';

/** Formats "did_not_work" as "Did not work". */
export function formatEnumValue(value: string): string {
  return value[0].toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function formatPrivilegeStatus({ target, status }: Privilege): string {
  return target > 0 ? PRIVILEGE_STATUS_LABELS[status] : NO_TARGET_LABEL;
}

export function formatAttendanceStatus(attendance: Attendance | null): string {
  if (!attendance) {
    return 'Not recorded';
  }
  if (attendance.syncedLate) {
    return SYNCED_LATE_LABEL;
  }
  return attendance.source === 'manual' ? 'Added by coordinator' : 'Scanned';
}
