import type {
  Evaluation,
  EvaluationAnswers,
  EvaluationAudience,
  EvaluationQuestion,
  PooledQuestion,
} from '@wardtally/domain';
import type { ColumnType, Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns';

export interface EvaluationsTables {
  evaluation_forms: {
    id: string;
    programId: string;
    name: string;
    audience: EvaluationAudience;
    questionSetId: string;
    retiredAt: string | null;
    version: number;
  };
  evaluation_question_sets: {
    id: string;
    formId: string;
    questions: JsonColumn<EvaluationQuestion[]>;
  };
  evaluation_assignments: {
    id: string;
    programId: string;
    formId: string;
    formName: string;
    audience: EvaluationAudience;
    dueAt: string;
    remindedAt: string | null;
  };
  evaluation_releases: {
    id: string;
    position: Generated<number>;
    programId: string;
    subjectId: string;
    sequence: number;
    formName: string;
    questions: JsonColumn<PooledQuestion[]>;
  };
  evaluations: {
    id: string;
    programId: string;
    formId: string;
    formName: string;
    audience: EvaluationAudience;
    questionSetId: string;
    evaluatorId: string;
    subjectId: string;
    requesterId: string | null;
    assignmentId: string | null;
    status: Generated<Evaluation['status']>;
    answers: ColumnType<EvaluationAnswers, never, string>;
    dueAt: string;
    createdAt: string;
    remindedAt: string | null;
    completedAt: string | null;
    released: Generated<boolean>;
    version: Generated<number>;
  };
  evaluation_aliases: { id: string; evaluationId: string };
}
