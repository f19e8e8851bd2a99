import { createDuplicateIdError, createNotFoundError } from '@wardtally/domain';
import { sql } from 'kysely';
import type { Queryable } from './database';
import type { Tables } from './tables';

interface NewId<Table extends keyof Tables> {
  table: Table;
  id: string;
  ownerColumn: keyof Tables[Table] & string;
  ownerId: string;
  recordLabel: string;
}

/** Checks a client-generated id: a 409 if its owner used it, else a 404 if taken. */
export async function assertIdUnused<Table extends keyof Tables>(
  database: Queryable,
  { table, id, ownerColumn, ownerId, recordLabel }: NewId<Table>,
): Promise<void> {
  const { rows } = await sql<{ ownerId: string }>`
    select ${sql.ref(ownerColumn)} as "ownerId" from ${sql.table(table)} where id = ${id}
  `.execute(database);
  if (rows.length > 0) {
    throw rows[0].ownerId === ownerId
      ? createDuplicateIdError(recordLabel)
      : createNotFoundError(recordLabel);
  }
}
