import { hash } from 'node:crypto';
import {
  findCautionsInRange,
  type DateRange,
  type DutyRecords,
} from '@wardtally/domain';
import { LRUCache } from 'lru-cache';

// Cautions are the main cost of the overview, which Home refetches on each
// visit. The key is a hash of every input, so a count cannot become stale.
const countsByInput = new LRUCache<string, number>({ max: 10_000 });

export function countCautions(records: DutyRecords, range: DateRange): number {
  const key = hash('sha256', JSON.stringify([records, range]));
  const count =
    countsByInput.get(key) ?? findCautionsInRange(records, range).length;
  countsByInput.set(key, count);
  return count;
}
