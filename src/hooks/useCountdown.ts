import { SECOND_MS } from '@wardtally/domain';
import { useEffect, useState } from 'react';

export interface Countdown {
  secondsLeft: number;
  start(seconds: number): void;
}

/** Counts to a deadline, because timers are suspended in the background. */
export function useCountdown(): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(0);
  const [secondsLeft, setSecondsLeft] = useState(0);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => {
      setSecondsLeft(
        Math.max(0, Math.round((deadlineMs - Date.now()) / SECOND_MS)),
      );
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  return {
    secondsLeft,
    start(seconds) {
      setDeadlineMs(Date.now() + seconds * SECOND_MS);
      setSecondsLeft(seconds);
    },
  };
}
