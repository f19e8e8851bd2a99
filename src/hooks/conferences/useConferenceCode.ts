import { SECOND_MS, type ConferenceCode } from '@wardtally/domain';
import { useEffect } from 'react';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { CODE_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import type { LoadState } from '../../types/loadState';
import { useApiQuery } from '../useApiQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useCurrentTime } from './useCurrentTime';

const HEAD_COUNT_POLL_SECONDS = 5;
/** The server accepts a code for 60 s after it rotates, which covers this wait. */
const RENEWAL_GRACE_MS = 10 * SECOND_MS;

interface ReceivedCode extends ConferenceCode {
  /** On the device's clock, which need not agree with the server's. */
  rotatesAtMs: number;
}

export interface CurrentCode {
  /** Undefined while loading, and once a code could not be renewed. */
  code: ConferenceCode | undefined;
  loadState: LoadState;
}

function getDisplayedCode(
  code: ReceivedCode,
  now: Date,
): ConferenceCode | undefined {
  const remainingMs = code.rotatesAtMs - now.getTime();
  if (remainingMs < -RENEWAL_GRACE_MS) {
    return undefined;
  }
  const secondsLeft = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  return { ...code, secondsLeft };
}

/** Renews the code on the server's minute, and keeps the screen awake. */
export function useConferenceCode(conferenceId: string): CurrentCode {
  const { api } = useSession();
  const { keepScreenAwake } = useServices();
  const now = useCurrentTime(SECOND_MS);
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  const query = useApiQuery<ReceivedCode>({
    ...MEMORY_ONLY,
    queryKey: [...CODE_QUERY_KEY, conferenceId],
    async queryFn() {
      const code = await api.conferences.getCode(conferenceId);
      return {
        ...code,
        rotatesAtMs: Date.now() + code.secondsLeft * SECOND_MS,
      };
    },
    refetchInterval: ({ state }) =>
      Math.min(HEAD_COUNT_POLL_SECONDS, state.data?.secondsLeft ?? Infinity) *
      SECOND_MS,
  });

  return {
    code: query.data && getDisplayedCode(query.data, now),
    loadState: query,
  };
}
