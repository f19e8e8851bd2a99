import type { Conference, ConferencePeriod } from '@wardtally/domain';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import { CONFERENCE_LIST_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

export function useConferenceList(
  period: ConferencePeriod,
): PagedQuery<Conference> {
  const { api, user } = useSession();
  return usePagedQuery({
    ...buildPagedQuery([...CONFERENCE_LIST_QUERY_KEY, period], query =>
      api.conferences.listConferences({ ...query, period }),
    ),
    enabled: user.role === 'coordinator',
  });
}
