import type { PendingCounts } from '../types/screenDefinition';
import { useHoursPendingCounts } from './hours/useHoursPendingCounts';
import { useCatalog } from './useCatalog';

/**
 * Returns the badge counts of Home. Home stays mounted, so the queries behind
 * these hooks also keep each screen's data cached for use without signal.
 */
export function usePendingCounts(): PendingCounts {
  useCatalog();
  return { ...useHoursPendingCounts() };
}
