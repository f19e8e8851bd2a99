import {
  assertValidLeaveChange,
  groupConsecutiveDates,
  type DateRange,
  type LeaveChange,
} from '@wardtally/domain';
import { changeLeaveKind } from '../../services/hours/dutyOutboxKinds';
import {
  buildRequest,
  getSyncState,
  isItemOfKind,
} from '../../services/outbox/items';
import { showSubmitToast } from '../../services/toast';
import type { LoadState } from '../../types/loadState';
import type { SyncState } from '../../types/sync';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useOutboxItems } from '../useOutboxItems';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useHours } from './useHours';

export interface LeavePeriod extends DateRange {
  syncState?: SyncState;
}

export interface LeaveData {
  loadState: LoadState;
  today: string;
  /** Newest first. */
  periods: LeavePeriod[];
  changeLeave: AsyncAction<[LeaveChange]>;
}

export function useLeave(onSaved: () => void): LeaveData {
  const { outbox } = useSession();
  const { createId } = useServices();
  const items = useOutboxItems();
  const { loadState, today, leaveDates } = useHours();

  const periods = groupConsecutiveDates(leaveDates)
    .reverse()
    .map(period => {
      const queuedItem = items.find(
        item =>
          isItemOfKind(item, changeLeaveKind) &&
          item.payload.from <= period.to &&
          item.payload.to >= period.from,
      );
      return {
        ...period,
        syncState: queuedItem && getSyncState(items, queuedItem.records[0].id),
      };
    });

  const changeLeave = useAsyncAction(async (change: LeaveChange) => {
    assertValidLeaveChange(change, today);
    const outcome = await outbox.submitRequests([
      buildRequest(changeLeaveKind, [{ id: createId() }], change),
    ]);
    showSubmitToast(outcome, change.isLeave ? 'Leave saved' : 'Leave removed');
    onSaved();
  });

  return { loadState, today, periods, changeLeave };
}
