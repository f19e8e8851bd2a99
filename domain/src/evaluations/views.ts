import type { Evaluation, EvaluationView } from './schemas';

export interface EvaluationViewDefinition {
  /** The field that must hold the reader's id. */
  userField?: 'evaluatorId' | 'subjectId' | 'requesterId';
  status?: Evaluation['status'];
  sortField: 'dueAt' | 'createdAt' | 'completedAt';
  direction: 'asc' | 'desc';
}

export const EVALUATION_VIEWS: Record<
  EvaluationView,
  EvaluationViewDefinition
> = {
  all: { sortField: 'createdAt', direction: 'desc' },
  todo: {
    userField: 'evaluatorId',
    status: 'assigned',
    sortField: 'dueAt',
    direction: 'asc',
  },
  by_me: {
    userField: 'evaluatorId',
    status: 'completed',
    sortField: 'completedAt',
    direction: 'desc',
  },
  about_me: {
    userField: 'subjectId',
    status: 'completed',
    sortField: 'completedAt',
    direction: 'desc',
  },
  requested: {
    userField: 'requesterId',
    sortField: 'createdAt',
    direction: 'desc',
  },
  outstanding: { status: 'assigned', sortField: 'dueAt', direction: 'asc' },
  completed: {
    status: 'completed',
    sortField: 'completedAt',
    direction: 'desc',
  },
};

export function getEvaluationSortKey(
  evaluation: Evaluation,
  view: EvaluationView,
): string[] {
  return [evaluation[EVALUATION_VIEWS[view].sortField] ?? '', evaluation.id];
}

/** Filters and sorts in memory. It does not check who may read `evaluations`. */
export function applyEvaluationView(
  evaluations: readonly Evaluation[],
  view: EvaluationView,
  userId: string,
): Evaluation[] {
  const { userField, status, direction } = EVALUATION_VIEWS[view];
  const getSortText = (evaluation: Evaluation): string =>
    getEvaluationSortKey(evaluation, view).join();
  const ascending = evaluations
    .filter(evaluation => !userField || evaluation[userField] === userId)
    .filter(evaluation => !status || evaluation.status === status)
    .sort((first, second) =>
      getSortText(first) < getSortText(second) ? -1 : 1,
    );
  return direction === 'asc' ? ascending : ascending.reverse();
}
