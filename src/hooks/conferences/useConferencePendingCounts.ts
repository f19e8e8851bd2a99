import type { PendingCounts } from '../../types/screenDefinition';

export function useConferencePendingCounts(): PendingCounts {
  return {};
}
