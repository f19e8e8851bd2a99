import { z } from 'zod';
import { createPageSchema } from '../common';
import { DUTY_LIMITS } from '../dutyHours';
import { attendanceSummarySchema, targetSummarySchema } from './summaries';
import { reportTraineeSchema } from './trainees';

/** Half of the edit window, so that a reminder leaves time to catch up. */
const BEHIND_ON_HOURS_DAYS = 7;

const hoursOverviewSchema = z.object({
  meanWeeklyHours: z.number(),
  violationCount: z.int(),
  cautionCount: z.int(),
  unapprovedCount: z.int().describe('Pending or scheduled, on past days.'),
  daysSinceLastLog: z.int().nullable().describe('Null if none were logged.'),
  isBehind: z.boolean(),
});
export type HoursOverview = z.infer<typeof hoursOverviewSchema>;

/** Hours and attendance cover the last 28 days. */
const traineeOverviewSchema = reportTraineeSchema.extend({
  hours: hoursOverviewSchema.nullable().describe('Null for a student.'),
  targets: targetSummarySchema.nullable(),
  attendance: attendanceSummarySchema,
  overdueEvaluationCount: z
    .int()
    .describe('By or about the trainee. Excludes evaluations of faculty.'),
});
export type TraineeOverview = z.infer<typeof traineeOverviewSchema>;

export const traineeOverviewPageSchema = createPageSchema(
  traineeOverviewSchema,
);

export const hourReminderResultSchema = z.object({
  remindedCount: z.int(),
  skippedCount: z.int().describe('Already reminded in the last 24 hours.'),
});
export type HourReminderResult = z.infer<typeof hourReminderResultSchema>;

export interface LoggingActivity {
  daysSinceLastLog: number | null;
  leaveDaysSinceLastLog: number;
  /** The age of the oldest unapproved shift that can still be approved. */
  oldestApprovableAgeDays: number | null;
}

export function isBehindOnHours({
  daysSinceLastLog,
  leaveDaysSinceLastLog,
  oldestApprovableAgeDays,
}: LoggingActivity): boolean {
  return (
    daysSinceLastLog === null ||
    daysSinceLastLog - leaveDaysSinceLastLog >= BEHIND_ON_HOURS_DAYS ||
    (oldestApprovableAgeDays ?? 0) >= BEHIND_ON_HOURS_DAYS
  );
}

/** The reasons for which a trainee needs attention, most urgent first. */
const TRAINEE_CONCERNS = [
  'over_80',
  'behind',
  'violations',
  'cautions',
  'overdue_evaluations',
] as const;
export type TraineeConcern = (typeof TRAINEE_CONCERNS)[number];

export function listTraineeConcerns({
  hours,
  overdueEvaluationCount,
}: TraineeOverview): TraineeConcern[] {
  const flags: Record<TraineeConcern, boolean> = {
    over_80: hours !== null && hours.meanWeeklyHours > DUTY_LIMITS.weekly_80,
    behind: hours !== null && hours.isBehind,
    violations: hours !== null && hours.violationCount > 0,
    cautions: hours !== null && hours.cautionCount > 0,
    overdue_evaluations: overdueEvaluationCount > 0,
  };
  return TRAINEE_CONCERNS.filter(concern => flags[concern]);
}

function getUrgencyRank(trainee: TraineeOverview): number {
  const [concern] = listTraineeConcerns(trainee);
  return concern ? TRAINEE_CONCERNS.indexOf(concern) : TRAINEE_CONCERNS.length;
}

export function compareTraineeUrgency(
  first: TraineeOverview,
  second: TraineeOverview,
): number {
  return getUrgencyRank(first) - getUrgencyRank(second);
}
