import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS, type ConferenceRoster } from '@wardtally/domain';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { ROSTER_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRefetchOnFocus } from '../useRefetchOnFocus';
import { useSession } from '../useSession';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The conference and its roster, kept current while the screen is in front. */
export function useRoster(conferenceId: string): ApiQuery<ConferenceRoster> {
  const { api } = useSession();
  const isFocused = useIsFocused();
  useRefetchOnFocus(ROSTER_QUERY_KEY);
  return useApiQuery({
    ...MEMORY_ONLY,
    queryKey: [...ROSTER_QUERY_KEY, conferenceId],
    queryFn: () => api.conferences.getRoster(conferenceId),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}
