import type { Page } from '@wardtally/domain';
import type { z } from 'zod';
import { createValidationError } from './validation';

const SEPARATOR = '\0';

/** Returns the sort key of the previous page's last row. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const values = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  const result = sortKeySchema.safeParse(values);
  if (!result.success) {
    throw createValidationError([
      { path: ['cursor'], message: 'Invalid value' },
    ]);
  }
  return result.data;
}

/** Query `pageSize + 1` rows; the extra row signals that a next page exists. */
export function buildPage<Row>(
  rows: readonly Row[],
  pageSize: number,
  getSortKey: (row: Row) => string[],
): Page<Row> {
  const items = rows.slice(0, pageSize);
  if (rows.length <= pageSize) {
    return { items, nextCursor: null };
  }
  const sortKey = getSortKey(items[pageSize - 1]).join(SEPARATOR);
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}
