import { skipToken, useQuery } from '@tanstack/react-query';
import { parseConferenceCode } from '@wardtally/domain';
import { useRef, useState } from 'react';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { scanKind } from '../../services/conferences/conferenceOutboxKinds';
import {
  LAST_SCAN_QUERY_KEY,
  type CompletedScan,
} from '../../services/conferences/conferenceQueries';
import {
  buildFailureFeedback,
  buildResultFeedback,
  CHECKING_FEEDBACK,
  WAITING_FEEDBACK,
} from '../../services/conferences/scanFeedback';
import { getErrorMessage } from '../../services/errors';
import {
  buildRequest,
  findFailedItem,
  isRejected,
} from '../../services/outbox/items';
import { showErrorToast } from '../../services/toast';
import type { ScanFeedback } from '../../types/conferences';
import { useAsyncAction } from '../useAsyncAction';
import { useOutboxItems } from '../useOutboxItems';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export interface Scan {
  /** Undefined until a code is read. */
  feedback: ScanFeedback | undefined;
  /** Acts on the first call only, until resetScan is called. */
  submitCode(payload: string): void;
  resetScan(): void;
}

export function useScan(): Scan {
  const { outbox } = useSession();
  const { createId } = useServices();
  const items = useOutboxItems();
  const [scanId, setScanId] = useState<string>();
  // The camera delivers further frames before the state update renders.
  const hasReadCode = useRef(false);
  const { data: lastScan } = useQuery<CompletedScan>({
    ...MEMORY_ONLY,
    queryKey: LAST_SCAN_QUERY_KEY,
    queryFn: skipToken,
  });
  const failedItem = scanId ? findFailedItem(items, scanId) : undefined;

  const submission = useAsyncAction(async (id: string, payload: string) => {
    // Throws for an unrelated QR code, so that it is rejected offline too.
    parseConferenceCode(payload);
    await outbox.submitRequests([
      buildRequest(scanKind, [{ id }], { payload }),
    ]);
  });

  function getFeedback(): ScanFeedback {
    if (lastScan && lastScan.scanId === scanId) {
      return buildResultFeedback(lastScan);
    }
    if (submission.isPending) {
      return CHECKING_FEEDBACK;
    }
    if (submission.error) {
      return buildFailureFeedback(getErrorMessage(submission.error));
    }
    return failedItem?.failure
      ? buildFailureFeedback(failedItem.failure.message)
      : WAITING_FEEDBACK;
  }

  return {
    feedback: scanId ? getFeedback() : undefined,
    submitCode(payload) {
      if (!hasReadCode.current) {
        hasReadCode.current = true;
        const id = createId();
        setScanId(id);
        submission.run(id, payload);
      }
    },
    resetScan() {
      // The trainee has seen the rejection, so the item needs no more attention.
      if (failedItem && isRejected(failedItem)) {
        outbox.discardItem(failedItem.id).catch(showErrorToast);
      }
      hasReadCode.current = false;
      setScanId(undefined);
    },
  };
}
