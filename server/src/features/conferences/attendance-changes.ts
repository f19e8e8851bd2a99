import type { Attendance } from '@wardtally/domain';
import type { Write } from '../../http/write.service';
import { deleteAttendance, insertAttendance } from './attendance.queries';

const AUDIT_FIELDS = [
  'conferenceId',
  'scannedAt',
  'source',
  'syncedLate',
] as const;

export async function addAttendance(
  write: Write,
  after: Attendance,
): Promise<void> {
  await insertAttendance(write.transaction, after);
  write.recordChange({
    action: 'attendance.create',
    recordId: after.id,
    ownerId: after.userId,
    fields: AUDIT_FIELDS,
    after,
  });
}

export async function removeAttendance(
  write: Write,
  before: Attendance,
): Promise<void> {
  await deleteAttendance(write.transaction, before.id);
  write.recordChange({
    action: 'attendance.delete',
    recordId: before.id,
    ownerId: before.userId,
    fields: AUDIT_FIELDS,
    before,
  });
}
