export interface TokenProvider {
  getAccessToken(): Promise<string>;
  /** Makes getAccessToken refresh, unless `accessToken` was already replaced. */
  invalidateAccessToken(accessToken: string): void;
}

/** Sent as the Idempotency-Key, Time-Zone and Queued-Seconds headers. */
export interface WriteMetadata {
  idempotencyKey: string;
  timeZone?: string;
  queuedSeconds?: number;
}
