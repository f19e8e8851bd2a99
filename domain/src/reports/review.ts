import { z } from 'zod';
import {
  addDays,
  countDaysBetween,
  dateSchema,
  idSchema,
  instantSchema,
  isDateInRange,
  type DateRange,
} from '../common';
import {
  cautionSchema,
  findCautions,
  getWindowTotals,
  isViolationInRange,
  listWeeklyHours,
  roundToQuarterHours,
  violationRecordSchema,
  WINDOW_DAYS,
  type Caution,
  type DutyEntry,
} from '../dutyHours';
import {
  evaluationReleaseSchema,
  poolEvaluationAnswers,
  type Evaluation,
} from '../evaluations';
import { getDurationMs, isCounted } from '../hours';
import {
  addToEpaProgress,
  sortByEpaCode,
  type Observation,
} from '../observations';
import { privilegeSchema } from '../procedures';
import { targetSummarySchema, traineeConferenceSchema } from './summaries';
import { supervisionOverrideSchema } from './supervision';
import { reportTraineeSchema } from './trainees';

const rangeSchema = z.object({ from: dateSchema, to: dateSchema });

const reviewHoursSchema = z.object({
  totalHours: z.number(),
  weeks: z.array(rangeSchema.extend({ hours: z.number() })).min(1),
  meanWeeklyHours: z.number().describe('Over the 28 days up to `range.to`.'),
  daysOff: z.number().describe('In the 28 days up to `range.to`.'),
});
export type ReviewHours = z.infer<typeof reviewHoursSchema>;

const reviewViolationSchema = violationRecordSchema.omit({ entries: true });
export type ReviewViolation = z.infer<typeof reviewViolationSchema>;

const reviewPrivilegeSchema = privilegeSchema.extend({
  completedInRange: z.int(),
  override: supervisionOverrideSchema.nullable(),
});
export type ReviewPrivilege = z.infer<typeof reviewPrivilegeSchema>;

const reviewEvaluationResultSchema = evaluationReleaseSchema
  .pick({ formName: true, questions: true })
  .extend({ questionSetId: idSchema, evaluationCount: z.int() });
export type ReviewEvaluationResult = z.infer<
  typeof reviewEvaluationResultSchema
>;

const reviewActivitySchema = z.object({
  epaId: idSchema,
  code: z.string(),
  title: z.string(),
  observationCount: z.int(),
  onDeviceCount: z
    .int()
    .describe('How many of them were recorded on the trainee’s device.'),
  points: z
    .array(
      z.object({
        observationId: idSchema,
        observedAt: instantSchema,
        level: z.int(),
        levelCount: z.int(),
        levelLabel: z.string(),
      }),
    )
    .min(1),
});
export type ReviewActivity = z.infer<typeof reviewActivitySchema>;

/** What the trainee's screens and the review packet show for a date range. */
export const traineeReviewSchema = z.object({
  trainee: reportTraineeSchema,
  range: rangeSchema,
  hours: reviewHoursSchema,
  violations: z.array(reviewViolationSchema),
  cautions: z.array(cautionSchema),
  targets: targetSummarySchema,
  privileges: z.array(reviewPrivilegeSchema),
  evaluationResults: z.array(reviewEvaluationResultSchema),
  activities: z.array(reviewActivitySchema),
  conferences: z.array(traineeConferenceSchema),
});
export type TraineeReview = z.infer<typeof traineeReviewSchema>;

/** Covers every 28-day window that touches `range`. */
export function getDutyContextRange({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -WINDOW_DAYS), to: addDays(to, WINDOW_DAYS) };
}

/** One trainee's records over `getDutyContextRange()`. */
export interface DutyRecords {
  entries: readonly DutyEntry[];
  leaveDates: readonly string[];
}

export function findCautionsInRange(
  { entries, leaveDates }: DutyRecords,
  range: DateRange,
): Caution[] {
  return findCautions(entries, leaveDates).filter(caution =>
    isViolationInRange(caution, range),
  );
}

/** Weeks are counted back from the end of `range`, so the first may be shorter. */
export function summarizeReviewHours(
  entries: readonly DutyEntry[],
  range: DateRange,
): ReviewHours {
  const rangeEntries = entries.filter(
    entry => isCounted(entry) && isDateInRange(entry.date, range),
  );
  const weekCount = Math.ceil((countDaysBetween(range.from, range.to) + 1) / 7);
  const [firstWeek, ...laterWeeks] = listWeeklyHours(
    rangeEntries,
    range.to,
    weekCount,
  );
  return {
    ...getWindowTotals(entries, range.to),
    totalHours: roundToQuarterHours(
      rangeEntries.reduce((total, entry) => total + getDurationMs(entry), 0),
    ),
    weeks: [{ ...firstWeek, from: range.from }, ...laterWeeks],
  };
}

/** Pools each version of a form separately, because their questions differ. */
export function summarizeEvaluationResults(
  evaluations: readonly Evaluation[],
): ReviewEvaluationResult[] {
  const latestByQuestionSet = new Map(
    evaluations.map(evaluation => [evaluation.questionSetId, evaluation]),
  );
  return [...latestByQuestionSet.values()].map(
    ({ questionSetId, formName, questions }) => {
      const responses = evaluations
        .filter(evaluation => evaluation.questionSetId === questionSetId)
        .map(evaluation => evaluation.answers);
      return {
        questionSetId,
        formName,
        evaluationCount: responses.length,
        questions: poolEvaluationAnswers(questions, responses),
      };
    },
  );
}

/** `observations` must be oldest first, so that an EPA gets its latest title. */
export function summarizeObservedActivities(
  observations: readonly Observation[],
): ReviewActivity[] {
  const progress = observations.reduce(addToEpaProgress, []);
  const latestByEpa = new Map(
    observations.map(observation => [observation.epaId, observation]),
  );
  const onDeviceRatings = observations.filter(
    ({ mode, disputedAt }) => mode === 'on_device' && disputedAt === null,
  );
  const activities = [...latestByEpa.values()].flatMap(
    ({ epaId, epaCode, epaTitle }) =>
      progress
        .filter(item => item.epaId === epaId)
        .map(item => ({
          ...item,
          code: epaCode,
          title: epaTitle,
          onDeviceCount: onDeviceRatings.filter(
            rating => rating.epaId === epaId,
          ).length,
        })),
  );
  return sortByEpaCode(activities);
}

export function describeOnDeviceRatings({
  onDeviceCount,
}: ReviewActivity): string | undefined {
  return onDeviceCount > 0
    ? `${onDeviceCount} recorded on the trainee’s device`
    : undefined;
}

export function countReviewEvaluations({
  evaluationResults,
}: TraineeReview): number {
  return evaluationResults.reduce(
    (total, result) => total + result.evaluationCount,
    0,
  );
}

export function countReviewObservations({ activities }: TraineeReview): number {
  return activities.reduce(
    (total, activity) => total + activity.observationCount,
    0,
  );
}
