import type { PendingCounts } from '../../types/screenDefinition';

export function useProcedurePendingCounts(): PendingCounts {
  return {};
}
