import { sql } from 'kysely';
import type { Queryable } from '../db/database';
import { prepareQuery } from '../db/prepared-query';

export interface AuditedChange<Row extends object> {
  /** `<record type>.<verb>`, for example `hour_entry.approve`. */
  action: string;
  recordId: string;
  /** The user whom the record is about, if any. */
  ownerId?: string;
  /** Allowlist. Never list answers, comments or log field values. */
  fields: readonly (keyof Row & string)[];
  before?: Row;
  after?: Row;
}

export interface AuditEvent {
  action: string;
  recordId: string;
  ownerId?: string;
  before?: object;
  after?: object;
}

export function buildAuditEvent<Row extends object>({
  fields,
  before,
  after,
  ...identity
}: AuditedChange<Row>): AuditEvent {
  const pickFields = (row: Row): object =>
    Object.fromEntries(fields.map(field => [field, row[field]]));
  return {
    ...identity,
    before: before && pickFields(before),
    after: after && pickFields(after),
  };
}

// Takes the events as one parameter, so their number is not limited.
const insertEvents = prepareQuery<
  Record<'actorId' | 'savedAt' | 'receivedAt' | 'eventsJson', string>
>(
  (_database, bind) => sql`
    insert into audit_events
      ("actorId", "savedAt", "receivedAt", action, "recordId", "ownerId", before, after)
    select ${bind('actorId')}, ${bind('savedAt')}, ${bind('receivedAt')}, event.*
    from jsonb_to_recordset(${bind('eventsJson')})
      as event (action text, "recordId" uuid, "ownerId" uuid, before jsonb, after jsonb)
  `,
);

export async function insertAuditEvents(
  transaction: Queryable,
  events: readonly AuditEvent[],
  { user, savedAt, now }: { user: { id: string }; savedAt: Date; now: Date },
): Promise<void> {
  await insertEvents(transaction, {
    actorId: user.id,
    savedAt: savedAt.toISOString(),
    receivedAt: now.toISOString(),
    eventsJson: JSON.stringify(events),
  });
}
