import { isAwaitingApproval } from '@wardtally/domain';
import type { PendingCounts } from '../../types/screenDefinition';
import { useHours } from './useHours';

export function useHoursPendingCounts(): PendingCounts {
  const { entries, today } = useHours();
  return {
    Hours: entries.filter(entry => isAwaitingApproval(entry, today)).length,
  };
}
