import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from './useSession';

/** Refetches stale queries on return to the screen. `queryKey` must be a constant. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const { queryClient } = useSession();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
}
