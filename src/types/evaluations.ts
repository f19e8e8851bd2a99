import type {
  Evaluation,
  EvaluationAssignment,
  EvaluationAudience,
  EvaluationFormFields,
  EvaluationQuestion,
  EvaluationRelease,
} from '@wardtally/domain';
import type { SelectOption, StatusDisplay } from './display';
import type { SyncState } from './sync';

// Evaluations and releases are passed whole. Their content never changes, and
// they open from paged lists and from the outbox, also without a connection.
export type EvaluationsRoutes = {
  Evaluations: { tab: EvaluationTab } | undefined;
  CompleteEvaluation: { evaluation: Evaluation };
  EvaluationAnswers: { evaluation: Evaluation };
  EvaluationRelease: { release: EvaluationRelease };
  RequestEvaluation: { failedRequest: Evaluation } | undefined;
  OutstandingEvaluations: undefined;
  AssignEvaluations: undefined;
  EvaluationResults: undefined;
  EvaluationForms: undefined;
  EvaluationFormEditor: {
    formId: string;
    fields: EvaluationFormFields;
    version?: number;
  };
};

export type EvaluationTab = 'todo' | 'completed' | 'requested';

/** An evaluation as the user last left it, including changes not yet synced. */
export interface EvaluationRow {
  evaluation: Evaluation;
  syncState?: SyncState;
  hasDraft?: boolean;
}

/** A bulk assignment or a single evaluation in the coordinator's list. */
export interface OutstandingRow {
  kind: 'assignment' | 'evaluation';
  id: string;
  title: string;
  subtitle: string;
  dueAt: string;
  remindedAt: string | null;
  progress?: Pick<EvaluationAssignment, 'completedCount' | 'totalCount'>;
}

export interface OutstandingCommand {
  action: 'remind' | 'withdraw';
  row: OutstandingRow;
}

export const EVALUATION_STATUS_DISPLAY = {
  open: { label: 'Open', tone: 'pending' },
  overdue: { label: 'Overdue', tone: 'problem' },
  completed: { label: 'Completed', tone: 'done' },
} satisfies Record<string, StatusDisplay>;

export const AUDIENCE_LABELS: Record<EvaluationAudience, string> = {
  gme: 'Residents and fellows',
  ume: 'Medical students',
  faculty: 'Faculty',
};

export const QUESTION_KIND_OPTIONS: SelectOption<EvaluationQuestion['kind']>[] =
  [
    { value: 'scale', label: 'Scale' },
    { value: 'yesno', label: 'Yes/no' },
    { value: 'text', label: 'Text' },
  ];
