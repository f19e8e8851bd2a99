import { useEffect, useState } from 'react';

/** Only one tab can open the SQLite file. Returns true once this tab may. */
export function useExclusiveTabLock(): boolean {
  const [hasLock, setHasLock] = useState(false);
  useEffect(() => {
    navigator.locks.request('wardtally-database', () => {
      setHasLock(true);
      // Never resolves, so the lock is held until the tab closes.
      return new Promise(() => {});
    });
  }, []);
  return hasLock;
}
