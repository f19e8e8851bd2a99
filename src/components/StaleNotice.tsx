import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import type { LoadState } from '../types/loadState';
import Button from './Button';
import Notice from './Notice';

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
      <Button
        label="Retry"
        variant="secondary"
        isCompact
        onPress={loadState.reload}
      />
    </Notice>
  );
}
