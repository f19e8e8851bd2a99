import { z } from 'zod';
import { attendanceSchema, conferenceFieldsSchema } from '../conferences';
import { idSchema } from '../common';
import { getPrivilegeStatus, type Privilege } from '../procedures';

export const targetSummarySchema = z
  .object({ achievedCount: z.int(), totalCount: z.int() })
  .describe('The targets of active procedures, in the home department.');
export type TargetSummary = z.infer<typeof targetSummarySchema>;

export function countAchievedTargets(
  counts: readonly Pick<Privilege, 'completed' | 'target'>[],
): number {
  return counts.filter(
    ({ completed, target }) =>
      getPrivilegeStatus(completed, target) === 'achieved',
  ).length;
}

export function formatTargetSummary({
  achievedCount,
  totalCount,
}: TargetSummary): string {
  return `${achievedCount} of ${totalCount}`;
}

/** A conference, with one trainee's attendance at it. */
export const traineeConferenceSchema = conferenceFieldsSchema.extend({
  id: idSchema,
  attendance: attendanceSchema.nullable(),
});
export type TraineeConference = z.infer<typeof traineeConferenceSchema>;

export const attendanceSummarySchema = z.object({
  conferenceCount: z.int(),
  presentCount: z.int().describe('Excludes the scans that synced late.'),
  syncedLateCount: z.int(),
});
export type AttendanceSummary = z.infer<typeof attendanceSummarySchema>;

export function summarizeAttendance(
  conferences: readonly TraineeConference[],
): AttendanceSummary {
  const records = conferences.flatMap(({ attendance }) => attendance ?? []);
  const syncedLateCount = records.filter(record => record.syncedLate).length;
  return {
    conferenceCount: conferences.length,
    presentCount: records.length - syncedLateCount,
    syncedLateCount,
  };
}

/** "3 of 5", or "3 of 5, and 1 synced late" */
export function formatAttendanceSummary({
  conferenceCount,
  presentCount,
  syncedLateCount,
}: AttendanceSummary): string {
  const ratio = `${presentCount} of ${conferenceCount}`;
  return syncedLateCount > 0
    ? `${ratio}, and ${syncedLateCount} synced late`
    : ratio;
}
