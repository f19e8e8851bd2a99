import {
  createRequestedEvaluation,
  getDefaultEvaluationDueDate,
  type Evaluation,
  type EvaluationForm,
  type Person,
  type User,
} from '@wardtally/domain';
import { getDeviceDate } from '../deviceTime';

interface RequestInput {
  id: string;
  form: EvaluationForm;
  /** The participant other than the user. */
  person: Person;
  isEvaluator: boolean;
}

/** Builds the evaluation that the server is expected to create. */
export function buildLocalRequest(
  user: User,
  { id, form, person, isEvaluator }: RequestInput,
): Evaluation {
  return createRequestedEvaluation(
    {
      id,
      form,
      evaluator: isEvaluator ? user : { ...person, role: 'faculty' },
      subject: isEvaluator ? { ...person, role: form.audience } : user,
      dueAt: getDefaultEvaluationDueDate(getDeviceDate()),
      createdAt: new Date().toISOString(),
    },
    user.id,
  );
}
