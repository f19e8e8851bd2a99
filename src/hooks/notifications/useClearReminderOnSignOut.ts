import { useEffect } from 'react';
import { clearReminderAndBadge } from '../../services/notifications/reminders';
import type { SessionState } from '../../services/session/SessionManager';
import { useServices } from '../useServices';
import { useSessionManager } from '../useSession';

/**
 * Observes the session instead of clearing on unmount: Android also unmounts
 * the app when it destroys the activity, and the reminder must outlive that.
 */
export function useClearReminderOnSignOut(): void {
  const { notifications } = useServices();
  const { state } = useSessionManager();

  useEffect(() => {
    function clearIfSignedOut({ session }: SessionState): void {
      if (!session) {
        clearReminderAndBadge(notifications);
      }
    }
    clearIfSignedOut(state.getState());
    return state.subscribe(clearIfSignedOut);
  }, [notifications, state]);
}
