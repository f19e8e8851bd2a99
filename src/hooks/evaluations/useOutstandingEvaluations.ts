import {
  isPooledEvaluation,
  type Evaluation,
  type EvaluationAssignment,
} from '@wardtally/domain';
import { useMemo } from 'react';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import {
  buildEvaluationListQuery,
  EVALUATIONS_QUERY_KEY,
} from '../../services/evaluations/evaluationQueries';
import { AUDIENCE_LABELS, type OutstandingRow } from '../../types/evaluations';
import type { LoadState } from '../../types/loadState';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

export interface OutstandingList {
  loadState: LoadState;
  rows: OutstandingRow[];
}

function buildAssignmentRow(assignment: EvaluationAssignment): OutstandingRow {
  const { id, formName, audience, dueAt, remindedAt } = assignment;
  const privacyNote = isPooledEvaluation(assignment) ? ' · counts only' : '';
  return {
    kind: 'assignment',
    id,
    title: formName,
    subtitle: `About ${AUDIENCE_LABELS[audience].toLowerCase()}${privacyNote}`,
    dueAt,
    remindedAt,
    progress: assignment,
  };
}

function buildEvaluationRow(evaluation: Evaluation): OutstandingRow {
  const { id, formName, evaluatorName, subjectName, dueAt, remindedAt } =
    evaluation;
  return {
    kind: 'evaluation',
    id,
    title: evaluatorName,
    subtitle: `${formName} · about ${subjectName}`,
    dueAt,
    remindedAt,
  };
}

export function useOutstandingEvaluations(
  kind: OutstandingRow['kind'],
): OutstandingList {
  const { api } = useSession();
  const assignments = usePagedQuery(
    buildPagedQuery(
      [...EVALUATIONS_QUERY_KEY, 'assignments'],
      api.evaluations.listAssignments,
    ),
  );
  const evaluations = usePagedQuery(
    buildEvaluationListQuery(api, 'outstanding'),
  );
  const rows = useMemo(
    () =>
      kind === 'assignment'
        ? assignments.items.map(buildAssignmentRow)
        : evaluations.items.map(buildEvaluationRow),
    [kind, assignments.items, evaluations.items],
  );
  return { rows, loadState: kind === 'assignment' ? assignments : evaluations };
}
