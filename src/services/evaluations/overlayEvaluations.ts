import type { Evaluation } from '@wardtally/domain';
import type { RouteTarget } from '../../types/navigation';
import {
  findFailedItem,
  isItemOfKind,
  listBlockedItems,
} from '../outbox/items';
import { getOutboxKind } from '../outbox/kinds';
import type { OutboxItem } from '../outbox/types';
import {
  completeEvaluationKind,
  requestEvaluationKind,
  withdrawEvaluationKind,
} from './evaluationOutboxKinds';

/**
 * Returns the evaluation that each queued item results in, in sending order.
 * A blocked completion leaves its evaluation open, so that it stays in To do.
 */
export function listQueuedEvaluations(
  items: readonly OutboxItem[],
): Evaluation[] {
  const blockedItems = listBlockedItems(items);
  return items.flatMap((item): Evaluation[] => {
    if (isItemOfKind(item, requestEvaluationKind)) {
      return [item.payload];
    }
    if (!isItemOfKind(item, completeEvaluationKind)) {
      return [];
    }
    return blockedItems.includes(item)
      ? [item.payload]
      : [{ ...item.payload, status: 'completed', completedAt: item.createdAt }];
  });
}

export function listWithdrawnIds(items: readonly OutboxItem[]): string[] {
  const blockedItems = listBlockedItems(items);
  return items.flatMap(item =>
    isItemOfKind(item, withdrawEvaluationKind) && !blockedItems.includes(item)
      ? [item.payload.id]
      : [],
  );
}

export function getEvaluationRoute(
  evaluation: Evaluation,
  items: readonly OutboxItem[],
): RouteTarget {
  const failedItem = findFailedItem(items, evaluation.id);
  const editRoute =
    failedItem && getOutboxKind(failedItem.kind).getEditRoute?.(failedItem);
  const name =
    evaluation.status === 'completed'
      ? 'EvaluationAnswers'
      : 'CompleteEvaluation';
  return editRoute ?? { name, params: { evaluation } };
}
