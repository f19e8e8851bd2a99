import type { TraineeOverview } from '@wardtally/domain';
import type { Tone } from '../../config/theme';
import type { IconName } from '../../types/display';
import type { TraineeFilter } from '../../types/reports';
import { filterTrainees } from './traineeFilters';

export interface ProgramFigure {
  /** The filter that lists the trainees behind the figure. */
  filter: TraineeFilter;
  caption: string;
  icon: IconName;
  /** The tone when `count` is above 0. */
  tone: Tone;
  count: number;
  totalCount?: number;
}

export function listProgramFigures(
  trainees: readonly TraineeOverview[],
): ProgramFigure[] {
  const sumCounts = (
    getCount: (trainee: TraineeOverview) => number | undefined,
  ): number =>
    trainees.reduce((total, trainee) => total + (getCount(trainee) ?? 0), 0);

  return [
    {
      filter: 'attention',
      caption: 'Need attention',
      icon: 'account-alert-outline',
      tone: 'brand',
      count: filterTrainees(trainees, 'attention').length,
      totalCount: trainees.length,
    },
    {
      filter: 'over_80',
      caption: 'Over 80 hours',
      icon: 'clock-alert-outline',
      tone: 'problem',
      count: filterTrainees(trainees, 'over_80').length,
    },
    {
      filter: 'behind',
      caption: 'Behind on hours',
      icon: 'clock-remove-outline',
      tone: 'pending',
      count: filterTrainees(trainees, 'behind').length,
    },
    {
      filter: 'violations',
      caption: 'Recent violations',
      icon: 'alert-outline',
      tone: 'problem',
      count: sumCounts(({ hours }) => hours?.violationCount),
    },
    {
      filter: 'unapproved',
      caption: 'Unapproved shifts',
      icon: 'calendar-clock-outline',
      tone: 'pending',
      count: sumCounts(({ hours }) => hours?.unapprovedCount),
    },
    {
      filter: 'overdue_evaluations',
      caption: 'With overdue evaluations',
      icon: 'clipboard-alert-outline',
      tone: 'pending',
      // Counts people, because an evaluation between two trainees is listed for both.
      count: filterTrainees(trainees, 'overdue_evaluations').length,
    },
  ];
}
