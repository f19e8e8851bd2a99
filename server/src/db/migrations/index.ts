import type { Migration } from 'kysely';
import * as accounts from './0001-accounts';
import * as hours from './0002-hours';

/** Applied in key order. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-hours': hours,
};
