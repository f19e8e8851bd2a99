import { DAY_MS } from '../common';

const SESSION_IDLE_DAYS = 30;

/** A session that was last active at or before this instant has expired. */
export function getSessionIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_DAYS * DAY_MS);
}

export function isSessionExpired(lastActiveAt: string, now: Date): boolean {
  return Date.parse(lastActiveAt) <= getSessionIdleCutoff(now).getTime();
}
