import {
  countReviewEvaluations,
  countReviewObservations,
  formatAttendanceSummary,
  formatCount,
  formatTargetSummary,
  summarizeAttendance,
  type TraineeReview,
} from '@wardtally/domain';
import type { ReviewSectionLink } from '../../types/reports';

export function listReviewSections(review: TraineeReview): ReviewSectionLink[] {
  const { trainee, violations, cautions, targets, conferences } = review;
  const evaluations: ReviewSectionLink = {
    name: 'TraineeEvaluations',
    icon: 'clipboard-text-outline',
    title: 'Evaluation results',
    summary: formatCount(countReviewEvaluations(review), 'evaluation'),
  };
  const attendance: ReviewSectionLink = {
    name: 'TraineeAttendance',
    icon: 'qrcode-scan',
    title: 'Attendance',
    summary:
      conferences.length === 0
        ? 'No conferences in this period'
        : `Present at ${formatAttendanceSummary(summarizeAttendance(conferences))}`,
  };
  if (!trainee.hasResidentRecords) {
    return [evaluations, attendance];
  }
  return [
    {
      name: 'TraineeViolations',
      icon: 'alert-outline',
      title: 'Violations and cautions',
      summary: `${formatCount(violations.length, 'violation')} · ${formatCount(cautions.length, 'caution')}`,
      isProblem: violations.length > 0,
    },
    {
      name: 'TraineePrivileges',
      icon: 'shield-check-outline',
      title: 'Privileges and supervision',
      summary:
        targets.totalCount === 0
          ? 'No targets set'
          : `${formatTargetSummary(targets)} targets achieved`,
    },
    evaluations,
    {
      name: 'TraineeLevels',
      icon: 'eye-outline',
      title: 'Observation levels',
      summary: formatCount(countReviewObservations(review), 'observation'),
    },
    attendance,
    {
      name: 'TraineeHourHistory',
      icon: 'history',
      title: 'History of hours',
      summary: 'Who changed what, and when',
    },
  ];
}
