import type { PendingCounts } from '../../types/screenDefinition';

export function useEvaluationPendingCounts(): PendingCounts {
  return {};
}
