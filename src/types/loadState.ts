/** The state of the queries behind a screen. */
export interface LoadState {
  /** True once there is something to show, from the cache or the server. */
  hasData: boolean;
  error: Error | null;
  reload(): Promise<unknown>;
  /** Set for paged lists. */
  loadMore?(): void;
  isLoadingMore?: boolean;
}
