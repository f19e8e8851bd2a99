import type { PendingCounts } from '../../types/screenDefinition';

export function useObservationPendingCounts(): PendingCounts {
  return {};
}
