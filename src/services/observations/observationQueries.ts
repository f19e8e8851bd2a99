import type { QueryClient } from '@tanstack/react-query';
import {
  addToEpaProgress,
  type EpaProgress,
  type Observation,
} from '@wardtally/domain';
import { updateFirstPage, type PagedData } from '../cache/pagedQuery';

export const OBSERVATIONS_QUERY_KEY = ['observations'];
export const OBSERVATION_HISTORY_QUERY_KEY = ['observations', 'history'];
export const OPEN_OBSERVATIONS_QUERY_KEY = ['observations', 'open'];
export const EPA_PROGRESS_QUERY_KEY = ['observations', 'progress'];

/** An older copy may stay cached; buildObservationRows shows the latest version. */
export function cacheObservation(
  queryClient: QueryClient,
  observation: Observation,
): void {
  queryClient.setQueryData<PagedData<Observation>>(
    OBSERVATION_HISTORY_QUERY_KEY,
    history => updateFirstPage(history, items => [observation, ...items]),
  );
  queryClient.setQueryData<EpaProgress[]>(
    EPA_PROGRESS_QUERY_KEY,
    progress => progress && addToEpaProgress(progress, observation),
  );
}
