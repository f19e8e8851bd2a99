import { listTraineeConcerns, type TraineeOverview } from '@wardtally/domain';
import type { TraineeFilter } from '../../types/reports';

function matchesFilter(
  trainee: TraineeOverview,
  filter: TraineeFilter,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'attention':
      return listTraineeConcerns(trainee).length > 0;
    case 'unapproved':
      return trainee.hours !== null && trainee.hours.unapprovedCount > 0;
    case 'gme':
    case 'ume':
      return trainee.role === filter;
    default:
      return listTraineeConcerns(trainee).includes(filter);
  }
}

export function filterTrainees(
  trainees: readonly TraineeOverview[],
  filter: TraineeFilter,
): TraineeOverview[] {
  return trainees.filter(trainee => matchesFilter(trainee, filter));
}
