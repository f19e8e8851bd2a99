import { isOpenRequest } from '../../services/observations/overlayObservations';
import type { PendingCounts } from '../../types/screenDefinition';
import { useSession } from '../useSession';
import { useEpaProgress } from './useEpaProgress';
import { useObservations } from './useObservations';

/** Only a supervisor has a badge: a sent request needs nothing from the trainee. */
export function useObservationPendingCounts(): PendingCounts {
  const { user } = useSession();
  const { rows } = useObservations();
  useEpaProgress();
  return user.role === 'faculty'
    ? { Observations: rows.filter(isOpenRequest).length }
    : {};
}
