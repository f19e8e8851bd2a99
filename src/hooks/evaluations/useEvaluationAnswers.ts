import {
  assertEvaluationAnswers,
  pickValidAnswers,
  type Evaluation,
  type EvaluationAnswer,
  type EvaluationAnswers,
} from '@wardtally/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { completeEvaluationKind } from '../../services/evaluations/evaluationOutboxKinds';
import { buildRequest, findFailedItem } from '../../services/outbox/items';
import type { OutboxItem } from '../../services/outbox/types';
import { showErrorToast } from '../../services/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useDisclosure, type Disclosure } from '../useDisclosure';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';
import { useSubmitAndLeave } from '../forms/useSubmitAndLeave';

export interface AnswerEditor {
  answers: EvaluationAnswers;
  /** Passing undefined or '' removes the answer. */
  setAnswer(questionId: string, answer: EvaluationAnswer | undefined): void;
  hasDraftError: boolean;
  failedItem: OutboxItem | undefined;
  /** Validates the answers, then opens `confirmation`. */
  review: AsyncAction;
  isReviewed: boolean;
  confirmation: Disclosure;
  submit: AsyncAction;
  discardGuard: DiscardGuard;
}

export function useEvaluationAnswers(evaluation: Evaluation): AnswerEditor {
  const { drafts } = useSession();
  const [answers, setAnswers] = useState(() =>
    pickValidAnswers(
      evaluation.questions,
      drafts.findDraft(evaluation) ?? evaluation.answers,
    ),
  );
  const [hasDraftError, setHasDraftError] = useState(false);
  // Every change is stored as a draft, so leaving loses input only if that failed.
  const discardGuard = useDiscardGuard(hasDraftError);
  const submitAndLeave = useSubmitAndLeave(discardGuard);
  const [isReviewed, setIsReviewed] = useState(false);
  const confirmation = useDisclosure();

  const review = useAsyncAction(async () => {
    Keyboard.dismiss();
    setIsReviewed(true);
    assertEvaluationAnswers(evaluation.questions, answers);
    confirmation.open();
  });

  const submit = useAsyncAction(async () => {
    await submitAndLeave({
      requests: [
        buildRequest(completeEvaluationKind, [evaluation], {
          ...evaluation,
          answers,
        }),
      ],
      sentMessage: 'Evaluation submitted',
    });
    await drafts.deleteDraft(evaluation).catch(showErrorToast);
  }, confirmation.close);

  function setAnswer(
    questionId: string,
    answer: EvaluationAnswer | undefined,
  ): void {
    const nextAnswers = { ...answers };
    if (answer === undefined || answer === '') {
      delete nextAnswers[questionId];
    } else {
      nextAnswers[questionId] = answer;
    }
    setAnswers(nextAnswers);
    review.clearError();
    submit.clearError();
    drafts.saveDraft(evaluation, nextAnswers).then(
      () => setHasDraftError(false),
      () => setHasDraftError(true),
    );
  }

  return {
    answers,
    setAnswer,
    hasDraftError,
    failedItem: findFailedItem(useOutboxItems(), evaluation.id),
    review,
    isReviewed,
    confirmation,
    submit,
    discardGuard,
  };
}
