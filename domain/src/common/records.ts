import { createNotFoundError } from './apiError';

/** Throws a 404 that names `recordLabel` if no record has `id`. */
export function getRecordById<Item extends { id: string }>(
  records: readonly Item[],
  id: string,
  recordLabel: string,
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw createNotFoundError(recordLabel);
  }
  return record;
}
