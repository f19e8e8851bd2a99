import { DAY_MS } from '../common';

export const SESSION_IDLE_DAYS = 30;

export function isSessionExpired(lastActiveAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(lastActiveAt) >= SESSION_IDLE_DAYS * DAY_MS;
}
