import { useEffect, useState } from 'react';
import { useOnForeground } from '../useOnForeground';

/** Returns the device's time, updated every `intervalMs`. */
export function useCurrentTime(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
