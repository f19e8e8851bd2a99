import type { ReactElement } from 'react';
import { colors } from '../config/theme';
import { SYNC_STATUS_DISPLAY, type SyncState } from '../types/sync';
import AppText from './AppText';
import Row from './Row';
import StatusPill from './StatusPill';

/** Marks any row as waiting or failed; renders nothing once it is synced. */
export default function SyncLabel({
  state,
}: {
  state: SyncState | undefined;
}): ReactElement | null {
  if (!state) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping>
      <StatusPill {...SYNC_STATUS_DISPLAY[state.status]} />
      {state.failureMessage ? (
        <AppText variant="caption" color={colors.danger}>
          {state.failureMessage}
        </AppText>
      ) : null}
    </Row>
  );
}
