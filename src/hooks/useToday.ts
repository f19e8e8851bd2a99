import { SECOND_MS } from '@wardtally/domain';
import { useEffect, useState } from 'react';
import { getDeviceDate } from '../services/deviceTime';
import { useOnForeground } from './useOnForeground';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the device's date, and re-renders when it changes. */
export function useToday(): string {
  const [today, setToday] = useState(getDeviceDate);
  useOnForeground(() => setToday(getDeviceDate()));
  useEffect(() => {
    const timer = setInterval(
      () => setToday(getDeviceDate()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return today;
}
