import {
  applyLeaveChange,
  DUTY_RULE_LABELS,
  isSameViolation,
  type LeaveChange,
  type ViolationExplanation,
  type ViolationRecord,
} from '@wardtally/domain';
import { updatePages, type PagedData } from '../cache/pagedQuery';
import { formatDateRange } from '../format';
import type { OutboxKind } from '../outbox/types';
import { LEAVE_QUERY_KEY, VIOLATIONS_QUERY_KEY } from './hourQueries';

export const changeLeaveKind: OutboxKind<LeaveChange, LeaveChange> = {
  name: 'hours.changeLeave',
  queryKey: LEAVE_QUERY_KEY,
  sendItem: (api, { payload }, metadata) =>
    api.hours.changeLeave(payload, metadata),
  updateCache(queryClient, change) {
    queryClient.setQueryData<string[]>(
      LEAVE_QUERY_KEY,
      dates => dates && applyLeaveChange(dates, change),
    );
  },
  describeItem: ({ from, to, isLeave }) => ({
    title: isLeave ? 'Leave' : 'Removal of leave',
    detail: formatDateRange(from, to),
  }),
};

export const saveExplanationKind: OutboxKind<
  ViolationExplanation,
  ViolationExplanation
> = {
  name: 'hours.saveExplanation',
  queryKey: VIOLATIONS_QUERY_KEY,
  sendItem: (api, { payload }, metadata) =>
    api.hours.saveExplanation(payload, metadata),
  updateCache(queryClient, explanation) {
    const applyExplanation = (violation: ViolationRecord): ViolationRecord =>
      isSameViolation(violation, explanation)
        ? { ...violation, explanation: explanation.text || null }
        : violation;
    queryClient.setQueryData<PagedData<ViolationRecord>>(
      VIOLATIONS_QUERY_KEY,
      data => updatePages(data, items => items.map(applyExplanation)),
    );
  },
  describeItem: ({ rule, text }) => ({
    title: `Explanation: ${DUTY_RULE_LABELS[rule]}`,
    detail: text || 'Removed',
  }),
  getEditRoute: ({ payload: { rule, entryIds } }) => ({
    name: 'ViolationExplanation',
    params: { rule, entryIds },
  }),
};
