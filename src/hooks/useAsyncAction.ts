import { useRef, useState } from 'react';
import { toError } from '../services/errors';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Never rejects; a call is ignored while the previous one is running. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  error: Error | null;
  clearError(): void;
}

/** Tracks an action that the user starts, and guards it against double taps. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: Error) => void,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  // Two taps can be delivered before the state update renders.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (thrown) {
      setError(toError(thrown));
      onError?.(toError(thrown));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
