import {
  AUTHORS_PER_RELEASE,
  formatCount,
  isPooledEvaluation,
  type Evaluation,
  type EvaluationAnswer,
  type EvaluationForm,
  type EvaluationAudience,
  type EvaluationQuestion,
} from '@wardtally/domain';
import type { SelectOption, StatusDisplay } from '../../types/display';
import {
  AUDIENCE_LABELS,
  EVALUATION_STATUS_DISPLAY,
} from '../../types/evaluations';
import { formatInstantDate, formatShortDate } from '../format';

export function formatAnswer(
  { scaleMax }: EvaluationQuestion,
  answer: EvaluationAnswer | undefined,
): string {
  switch (typeof answer) {
    case 'number':
      return `${answer} of ${scaleMax}`;
    case 'boolean':
      return answer ? 'Yes' : 'No';
    default:
      return answer || 'Not answered';
  }
}

export function getDueStatus(dueAt: string, today: string): StatusDisplay {
  return EVALUATION_STATUS_DISPLAY[dueAt < today ? 'overdue' : 'open'];
}

/** "Due Fri, Jan 22" while open, and the date of completion afterwards. */
export function describeEvaluationDate({
  dueAt,
  completedAt,
}: Evaluation): string {
  return completedAt
    ? formatInstantDate(completedAt)
    : `Due ${formatShortDate(dueAt)}`;
}

/** Names the participants other than `userId`. */
export function describeParticipants(
  evaluation: Evaluation,
  userId: string,
): string {
  const { evaluatorId, evaluatorName, subjectId, subjectName } = evaluation;
  if (userId === evaluatorId) {
    return subjectName;
  }
  return userId === subjectId
    ? `From ${evaluatorName}`
    : `${subjectName}, by ${evaluatorName}`;
}

export function describeReaders(evaluation: Evaluation): string {
  const readers = `${evaluation.subjectName} and the coordinator`;
  return isPooledEvaluation(evaluation)
    ? `${readers} see answers only in sets of ${AUTHORS_PER_RELEASE} trainees, without names or dates. Comments appear as written, so leave out what identifies you.`
    : `${readers} can read your answers, with your name.`;
}

export function describeForm(form: {
  audience: EvaluationAudience;
  questions: readonly unknown[];
}): string {
  const audience = AUDIENCE_LABELS[form.audience].toLowerCase();
  return `${formatCount(form.questions.length, 'question')} about ${audience}`;
}

export function toFormOption(form: EvaluationForm): SelectOption {
  return { value: form.id, label: form.name, description: describeForm(form) };
}
