import { createContext } from 'react';
import type { Session } from '../services/session/openSession';
import type { SessionManager } from '../services/session/SessionManager';
import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
