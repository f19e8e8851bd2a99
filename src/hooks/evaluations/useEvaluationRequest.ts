import type { Catalog, Evaluation } from '@wardtally/domain';
import { useState } from 'react';
import { buildLocalRequest } from '../../services/evaluations/buildLocalRequest';
import { requestEvaluationKind } from '../../services/evaluations/evaluationOutboxKinds';
import { buildRequest, findFailedItem } from '../../services/outbox/items';
import type { OutboxItem } from '../../services/outbox/types';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOutboxItems } from '../useOutboxItems';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSubmitAndLeave } from '../forms/useSubmitAndLeave';
import { useEvaluationList } from './useEvaluationList';
import { useRequestFields, type RequestFields } from './useRequestFields';

export interface RequestEditor {
  fields: RequestFields;
  formError?: string;
  personError?: string;
  /** An open evaluation with the same form and people, which is used instead. */
  duplicate: Evaluation | undefined;
  failedItem: OutboxItem | undefined;
  submit: AsyncAction;
  discardGuard: DiscardGuard;
}

export function useEvaluationRequest(
  catalog: Catalog,
  failedRequest: Evaluation | undefined,
): RequestEditor {
  const { user, drafts } = useSession();
  const { createId } = useServices();
  const navigation = useAppNavigation();
  const [id] = useState(() => failedRequest?.id ?? createId());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const fields = useRequestFields(catalog, failedRequest);
  const { form, person, isEvaluator } = fields;
  const discardGuard = useDiscardGuard(fields.isDirty);
  const submitAndLeave = useSubmitAndLeave(discardGuard);

  const openEvaluations = useEvaluationList(isEvaluator ? 'todo' : 'requested')
    .rows.map(row => row.evaluation)
    .filter(({ status }) => status === 'assigned');
  const findDuplicate = (): Evaluation | undefined =>
    openEvaluations.find(
      other =>
        other.id !== id &&
        other.formId === form?.id &&
        (isEvaluator ? other.subjectId : other.evaluatorId) === person?.id,
    );
  // A correction is always sent, because that replaces the failed item.
  const duplicate = failedRequest ? undefined : findDuplicate();

  function showEvaluation(evaluation: Evaluation): void {
    if (isEvaluator) {
      navigation.replace('CompleteEvaluation', { evaluation });
    } else {
      navigation.popTo('Evaluations', { tab: 'requested' });
    }
  }

  async function sendRequest(evaluation: Evaluation): Promise<void> {
    // Correcting a request discards the completion that was queued behind it.
    const queuedAnswers = openEvaluations.find(
      other => other.id === id,
    )?.answers;
    if (queuedAnswers && Object.keys(queuedAnswers).length > 0) {
      await drafts.saveDraft(evaluation, queuedAnswers);
    }
    await submitAndLeave({
      requests: [buildRequest(requestEvaluationKind, [{ id }], evaluation)],
      sentMessage: isEvaluator ? undefined : 'Request sent',
      navigate: () => showEvaluation(evaluation),
    });
  }

  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (duplicate) {
      discardGuard.leaveScreen(() => showEvaluation(duplicate));
    } else if (form && person) {
      await sendRequest(
        buildLocalRequest(user, { id, form, person, isEvaluator }),
      );
    }
  });

  return {
    fields,
    formError: isSubmitted && !form ? 'Choose a form.' : undefined,
    personError: isSubmitted && !person ? 'Choose a person.' : undefined,
    duplicate,
    failedItem: findFailedItem(useOutboxItems(), id),
    submit,
    discardGuard,
  };
}
