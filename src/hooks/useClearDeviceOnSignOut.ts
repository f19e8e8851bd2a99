import { useEffect } from 'react';
import { clearReminderAndBadge } from '../services/notifications/reminders';
import type { SessionState } from '../services/session/SessionManager';
import { useServices } from './useServices';
import { useSessionManager } from './useSession';

/** The deletion runs again at the next start and before the next sign-in. */
function ignoreDeletionError(): void {}

/**
 * Removes the reminder, the badge and cached files when a session ends.
 * Observes the session instead of clearing on unmount: Android also unmounts
 * the app when it destroys the activity, and the reminder must outlive that.
 */
export function useClearDeviceOnSignOut(): void {
  const { notifications, deleteCachedFiles } = useServices();
  const { state } = useSessionManager();

  useEffect(() => {
    function clearIfSignedOut({ session }: SessionState): void {
      if (!session) {
        clearReminderAndBadge(notifications);
        deleteCachedFiles().catch(ignoreDeletionError);
      }
    }
    clearIfSignedOut(state.getState());
    return state.subscribe(clearIfSignedOut);
  }, [notifications, deleteCachedFiles, state]);
}
