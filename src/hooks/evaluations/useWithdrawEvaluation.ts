import type { Evaluation } from '@wardtally/domain';
import { withdrawEvaluationKind } from '../../services/evaluations/evaluationOutboxKinds';
import { buildRequest } from '../../services/outbox/items';
import { showErrorToast } from '../../services/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import type { DiscardGuard } from '../useDiscardGuard';
import { useSession } from '../useSession';
import { useSubmitAndLeave } from '../forms/useSubmitAndLeave';

export function useWithdrawEvaluation(
  evaluation: Evaluation,
  discardGuard: DiscardGuard,
): AsyncAction {
  const { drafts } = useSession();
  const submitAndLeave = useSubmitAndLeave(discardGuard);
  return useAsyncAction(async () => {
    await submitAndLeave({
      requests: [
        buildRequest(withdrawEvaluationKind, [evaluation], evaluation),
      ],
      sentMessage: 'Evaluation deleted',
    });
    await drafts.deleteDraft(evaluation).catch(showErrorToast);
  });
}
