import {
  isSameViolation,
  type Violation,
  type ViolationKey,
} from '@wardtally/domain';
import { listOlderEntries } from '../../services/hours/overlayViolations';
import type { HourRow } from '../../types/hours';
import { useHours, type HoursData } from './useHours';

export interface ViolationDetail extends HoursData {
  /** Undefined once the entries no longer break the rule. */
  violation: Violation | undefined;
  violationRows: HourRow[];
}

export function useViolationDetail(key: ViolationKey): ViolationDetail {
  const hours = useHours();
  const violation = hours.violations.find(candidate =>
    isSameViolation(candidate, key),
  );
  const olderRows = listOlderEntries(hours.storedViolations, hours.today).map(
    entry => ({ entry }),
  );
  const rowsById = new Map(
    [...olderRows, ...hours.rows].map(row => [row.entry.id, row]),
  );
  return {
    ...hours,
    violation,
    violationRows:
      violation?.entryIds.flatMap(id => rowsById.get(id) ?? []) ?? [],
  };
}
