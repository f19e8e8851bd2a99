import type { PendingCounts } from '../types/screenDefinition';
import { useHoursPendingCounts } from './hours/useHoursPendingCounts';
import { useProcedurePendingCounts } from './procedures/useProcedurePendingCounts';
import { useEvaluationPendingCounts } from './evaluations/useEvaluationPendingCounts';
import { useObservationPendingCounts } from './observations/useObservationPendingCounts';
import { useConferencePendingCounts } from './conferences/useConferencePendingCounts';
import { useCatalog } from './useCatalog';

/**
 * Returns the badge counts of Home. Home stays mounted, so the queries behind
 * these hooks also keep each screen's data cached for use without signal.
 */
export function usePendingCounts(): PendingCounts {
  useCatalog();
  return {
    ...useHoursPendingCounts(),
    ...useProcedurePendingCounts(),
    ...useEvaluationPendingCounts(),
    ...useObservationPendingCounts(),
    ...useConferencePendingCounts(),
  };
}
