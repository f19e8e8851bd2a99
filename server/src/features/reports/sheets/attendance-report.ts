import {
  isTrainee,
  summarizeAttendance,
  SYNCED_LATE_LABEL,
} from '@wardtally/domain';
import { formatAttendanceStatus } from '../labels';
import { loadTraineeConferences } from '../queries/attendance.queries';
import { formatLocalTimestamp } from '../report-scope';
import type { TraineeReport } from './trainee-report';

export const ATTENDANCE_REPORT: TraineeReport = {
  name: 'Attendance',
  columns: [
    { header: 'Start', width: 18, type: 'timestamp' },
    { header: 'Conference', width: 36 },
    { header: 'Status', width: 22 },
    { header: 'Present', width: 11 },
    { header: SYNCED_LATE_LABEL, width: 14 },
    { header: 'Late scan saved', width: 18, type: 'timestamp' },
    { header: 'Late scan received', width: 20, type: 'timestamp' },
  ],
  async listRows(database, scope, trainee) {
    const getConferences = await loadTraineeConferences(database, scope, [
      trainee.id,
    ]);
    const conferences = getConferences(trainee.id);
    // No date bounds the absences of a trainee who moved to a staff role.
    if (!isTrainee(trainee) && conferences.every(row => !row.attendance)) {
      return [];
    }
    return conferences.map(conference => {
      const { start, title, attendance } = conference;
      const { presentCount, syncedLateCount } = summarizeAttendance([
        conference,
      ]);
      const lateScan = attendance?.syncedLate ? attendance : null;
      return [
        formatLocalTimestamp(start, scope),
        title,
        formatAttendanceStatus(attendance),
        presentCount,
        syncedLateCount,
        lateScan && formatLocalTimestamp(lateScan.scannedAt, scope),
        lateScan && formatLocalTimestamp(lateScan.receivedAt, scope),
      ];
    });
  },
};
