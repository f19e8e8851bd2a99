import type { Evaluation } from '@wardtally/domain';
import { withdrawEvaluationKind } from '../../services/evaluations/evaluationOutboxKinds';
import { buildRequest } from '../../services/outbox/items';
import { showErrorToast, showSubmitToast } from '../../services/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

export function useWithdrawEvaluation(
  evaluation: Evaluation,
  onWithdrawn: () => void,
): AsyncAction {
  const { outbox, drafts } = useSession();
  return useAsyncAction(async () => {
    const outcome = await outbox.submitRequests([
      buildRequest(withdrawEvaluationKind, [evaluation], evaluation),
    ]);
    await drafts.deleteDraft(evaluation).catch(showErrorToast);
    showSubmitToast(outcome, 'Evaluation deleted');
    onWithdrawn();
  });
}
