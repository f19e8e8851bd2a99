import { sql, type RawBuilder } from 'kysely';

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

/** Takes the events as one parameter, so their number is not limited. */
export function buildAuditInsert(
  events: readonly AuditEvent[],
  { user, savedAt, now }: { user: { id: string }; savedAt: Date; now: Date },
): RawBuilder<unknown> {
  return sql`
    insert into audit_events
      ("actorId", "savedAt", "receivedAt", action, "recordId", "ownerId", before, after)
    select ${user.id}, ${savedAt.toISOString()}, ${now.toISOString()}, event.*
    from jsonb_to_recordset(${JSON.stringify(events)})
      as event (action text, "recordId" uuid, "ownerId" uuid, before jsonb, after jsonb)
  `;
}
