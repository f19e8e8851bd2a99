import { isVersionConflict, VERSION_CONFLICT } from '@wardtally/domain';
import { useState } from 'react';
import { isRejected } from '../services/outbox/items';
import type { OutboxItem } from '../services/outbox/types';

export interface VersionConflict {
  /** True if the record was changed elsewhere; the form must show the saved one. */
  hasConflict: boolean;
  /**
   * True if writes must be based on the saved record. The one that the form
   * opened with is outdated, or includes a queued change that was rejected.
   */
  isBaseStale: boolean;
  recordError(error: Error): void;
}

/** `failedItem` is the record's failed outbox item, which can appear at any time. */
export function useVersionConflict(
  failedItem: OutboxItem | undefined,
): VersionConflict {
  const [hasFormConflict, setHasFormConflict] = useState(false);
  return {
    hasConflict:
      hasFormConflict || failedItem?.failure?.code === VERSION_CONFLICT,
    isBaseStale:
      hasFormConflict || (failedItem !== undefined && isRejected(failedItem)),
    recordError(error) {
      if (isVersionConflict(error)) {
        setHasFormConflict(true);
      }
    },
  };
}
