export interface Connectivity {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
