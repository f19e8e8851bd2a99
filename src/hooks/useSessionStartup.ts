import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { SessionManager } from '../services/session/SessionManager';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

/** Returns undefined until the database is open and the session is restored. */
export function useSessionStartup(): SessionManager | undefined {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [manager, setManager] = useState<SessionManager>();

  useEffect(() => {
    const startup = SessionManager.start(services);
    startup.then(setManager, showBoundary);
    return () => {
      startup.then(
        started => started.stop(),
        () => undefined,
      );
    };
  }, [services, showBoundary]);

  useOnForeground(() => manager?.resumeSession().catch(showBoundary));

  return manager;
}
