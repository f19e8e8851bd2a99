import { ApiError } from '../common';
import type { EvaluationQuestion } from './formSchemas';
import type {
  Evaluation,
  EvaluationAnswer,
  EvaluationAnswers,
} from './schemas';

function isValidAnswer(
  { kind, scaleMax }: EvaluationQuestion,
  answer: EvaluationAnswer,
): boolean {
  switch (kind) {
    case 'scale':
      return typeof answer === 'number' && answer >= 1 && answer <= scaleMax;
    case 'yesno':
      return typeof answer === 'boolean';
    case 'text':
      return typeof answer === 'string';
  }
}

/** Drops the answers of a draft that were given to other questions. */
export function pickValidAnswers(
  questions: readonly EvaluationQuestion[],
  answers: EvaluationAnswers,
): EvaluationAnswers {
  return Object.fromEntries(
    questions
      .filter(question => isValidAnswer(question, answers[question.id]))
      .map(({ id }) => [id, answers[id]]),
  );
}

export function assertEvaluationAnswers(
  questions: readonly EvaluationQuestion[],
  answers: EvaluationAnswers,
): void {
  for (const [questionId, answer] of Object.entries(answers)) {
    const question = questions.find(({ id }) => id === questionId);
    if (!question || !isValidAnswer(question, answer)) {
      throw new ApiError(
        422,
        'invalid_answer',
        'An answer does not fit the questions of this evaluation.',
      );
    }
  }
  const missingNumbers = questions.flatMap((question, index) =>
    question.kind === 'scale' && !(question.id in answers) ? [index + 1] : [],
  );
  if (missingNumbers.length > 0) {
    const noun = missingNumbers.length === 1 ? 'question' : 'questions';
    throw new ApiError(
      422,
      'missing_answer',
      `Rate ${noun} ${missingNumbers.join(', ')} before you submit.`,
    );
  }
}

export function assertEvaluationOpen({ status }: Evaluation): void {
  if (status === 'completed') {
    throw new ApiError(
      409,
      'already_completed',
      'This evaluation was already submitted, and its answers are final.',
    );
  }
}

/** Validates `answers`, as parsed by their schema, and drops blank text. */
export function completeEvaluation(
  evaluation: Evaluation,
  answers: EvaluationAnswers,
  completedAt: string,
): Evaluation {
  assertEvaluationOpen(evaluation);
  assertEvaluationAnswers(evaluation.questions, answers);
  return {
    ...evaluation,
    status: 'completed',
    answers: Object.fromEntries(
      Object.entries(answers).filter(([, answer]) => answer !== ''),
    ),
    completedAt,
    version: evaluation.version + 1,
  };
}
