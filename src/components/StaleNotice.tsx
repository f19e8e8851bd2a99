import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import type { LoadState } from '../types/loadState';
import Notice from './Notice';
import RetryButton from './RetryButton';

/** Says that cached data could not be updated. Offline, the header says so. */
export default function StaleNotice({
  loadState,
}: {
  loadState: LoadState;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (!loadState.error || !isOnline) {
    return null;
  }
  return (
    <Notice
      tone="planned"
      icon="cloud-alert-outline"
      message="Could not update. This is the last copy on this phone."
    >
      <RetryButton onRetry={loadState.reload} />
    </Notice>
  );
}
