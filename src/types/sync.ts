import type { StatusDisplay } from './display';

export type SyncStatus = 'waiting' | 'failed';

/** The outbox state of one record; absent once the record is synced. */
export interface SyncState {
  status: SyncStatus;
  failureMessage?: string;
}

export const SYNC_STATUS_DISPLAY: Record<SyncStatus, StatusDisplay> = {
  waiting: {
    label: 'Waiting to sync',
    tone: 'neutral',
    icon: 'cloud-upload-outline',
  },
  failed: {
    label: 'Needs attention',
    tone: 'problem',
    icon: 'alert-circle-outline',
  },
};
