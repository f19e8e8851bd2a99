import {
  canEvaluateAudience,
  formatCount,
  getDefaultEvaluationDueDate,
  listEvaluationPairs,
  newEvaluationAssignmentSchema,
  type EvaluationAssignment,
  type EvaluationForm,
  type NewEvaluationAssignment,
  type ProgramMember,
} from '@wardtally/domain';
import { useState } from 'react';
import { EVALUATIONS_QUERY_KEY } from '../../services/evaluations/evaluationQueries';
import { showSuccessToast } from '../../services/toast';
import type { LoadState } from '../../types/loadState';
import { combineLoadStates } from '../useApiQuery';
import { useCatalog } from '../useCatalog';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useProgramMembers } from '../useProgramMembers';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

interface AssignmentValues {
  formId?: string;
  evaluatorIds: string[];
  subjectIds: string[];
  dueAt: string;
}

export interface AssignmentEditor {
  loadState: LoadState;
  today: string;
  values: AssignmentValues;
  patchValues(patch: Partial<AssignmentValues>): void;
  forms: EvaluationForm[];
  form: EvaluationForm | undefined;
  /** The people whose role fits `form`. */
  evaluators: ProgramMember[];
  subjects: ProgramMember[];
  pairCount: number;
  pairsError?: string;
  submitAssignment(): void;
  isPending: boolean;
  error: Error | null;
  discardGuard: DiscardGuard;
}

function describeResult(
  { totalCount }: EvaluationAssignment,
  { pairs }: NewEvaluationAssignment,
): string {
  const summary = `${formatCount(totalCount, 'evaluation')} assigned`;
  const skippedCount = pairs.length - totalCount;
  return skippedCount > 0
    ? `${summary}; ${skippedCount} already had this due date`
    : summary;
}

function filterSelectedIds(
  people: readonly ProgramMember[],
  selectedIds: readonly string[],
): string[] {
  return people.map(({ id }) => id).filter(id => selectedIds.includes(id));
}

export function useAssignmentEditor(): AssignmentEditor {
  const { createId } = useServices();
  const today = useToday();
  const catalog = useCatalog();
  const members = useProgramMembers();
  const [id] = useState(createId);
  const [pairsError, setPairsError] = useState<string>();
  const [values, setValues] = useState<AssignmentValues>({
    evaluatorIds: [],
    subjectIds: [],
    dueAt: getDefaultEvaluationDueDate(today),
  });
  const discardGuard = useDiscardGuard(values.formId !== undefined);

  const forms = catalog.data?.forms ?? [];
  const form = forms.find(other => other.id === values.formId);
  const people = members.data ?? [];
  const evaluators = people.filter(
    person => form && canEvaluateAudience(person, form.audience),
  );
  const subjects = people.filter(({ role }) => role === form?.audience);
  const pairs = listEvaluationPairs(
    filterSelectedIds(evaluators, values.evaluatorIds),
    filterSelectedIds(subjects, values.subjectIds),
  );

  const assign = useOnlineWrite({
    send: (api, input: NewEvaluationAssignment, metadata) =>
      api.evaluations.createAssignment(input, metadata),
    queryKeys: [EVALUATIONS_QUERY_KEY],
    onSuccess(assignment, input) {
      showSuccessToast(describeResult(assignment, input));
      discardGuard.leaveScreen();
    },
  });

  function submitAssignment(): void {
    const { error } =
      newEvaluationAssignmentSchema.shape.pairs.safeParse(pairs);
    setPairsError(error?.issues[0].message);
    if (form && !error) {
      assign.run({ id, formId: form.id, dueAt: values.dueAt, pairs });
    }
  }

  return {
    loadState: combineLoadStates(catalog, members),
    today,
    values,
    patchValues(patch) {
      setValues({ ...values, ...patch });
      setPairsError(undefined);
      assign.clearError();
    },
    forms,
    form,
    evaluators,
    subjects,
    pairCount: pairs.length,
    pairsError,
    submitAssignment,
    isPending: assign.isPending,
    error: assign.error,
    discardGuard,
  };
}
