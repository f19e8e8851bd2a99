import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Sends the outbox on reconnect, and refetches on reconnect and foreground. */
export function useSyncTriggers(): void {
  const { connectivity } = useServices();
  const { outbox } = useSession();

  useEffect(
    () =>
      connectivity.subscribe(isOnline => {
        onlineManager.setOnline(isOnline);
        if (isOnline) {
          outbox.syncNow();
        }
      }),
    [connectivity, outbox],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
