import {
  formatCount,
  listTraineeConcerns,
  type HourReminderResult,
  type TraineeConcern,
  type TraineeOverview,
} from '@wardtally/domain';
import type { StatusDisplay } from '../../types/display';

export function listConcernPills(trainee: TraineeOverview): StatusDisplay[] {
  const { hours, overdueEvaluationCount } = trainee;
  const pills: Record<TraineeConcern, StatusDisplay> = {
    over_80: { label: 'Over 80 hours', tone: 'problem' },
    behind:
      hours?.daysSinceLastLog === null
        ? { label: 'Nothing logged', tone: 'problem' }
        : { label: 'Behind on hours', tone: 'pending' },
    violations: {
      label: formatCount(hours?.violationCount ?? 0, 'violation'),
      tone: 'problem',
    },
    cautions: {
      label: formatCount(hours?.cautionCount ?? 0, 'caution'),
      tone: 'pending',
    },
    overdue_evaluations: {
      label: formatCount(overdueEvaluationCount, 'overdue evaluation'),
      tone: 'pending',
    },
  };
  return listTraineeConcerns(trainee).map(concern => pills[concern]);
}

export function formatLastLog(daysSinceLastLog: number | null): string {
  if (daysSinceLastLog === null) {
    return 'Never';
  }
  return daysSinceLastLog === 0
    ? 'Today'
    : `${formatCount(daysSinceLastLog, 'day')} ago`;
}

export function describeReminderResult({
  remindedCount,
  skippedCount,
}: HourReminderResult): string {
  const outcome =
    remindedCount > 0
      ? `Reminded ${formatCount(remindedCount, 'trainee')}.`
      : 'No reminder was sent.';
  return skippedCount > 0
    ? `${outcome} ${formatCount(skippedCount, 'trainee')} already had one in the last 24 hours.`
    : outcome;
}
