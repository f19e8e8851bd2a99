import type { PendingCounts } from '../../types/screenDefinition';
import { useSession } from '../useSession';
import { useActionableLogCount } from './useLogOverview';
import { usePrivileges } from './usePrivileges';

export function useProcedurePendingCounts(): PendingCounts {
  const { user } = useSession();
  const count = useActionableLogCount();
  // Has no badge, but must be cached for use offline.
  usePrivileges();
  return user.role === 'faculty' ? { ToConfirm: count } : { Procedures: count };
}
