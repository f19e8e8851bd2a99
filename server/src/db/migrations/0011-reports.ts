import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A removed override keeps its row and version, with a null supervision.
    create table supervision_overrides (
      "userId" uuid not null references users,
      "procedureId" uuid not null references procedures,
      supervision text
        check (supervision in ('direct', 'indirect_immediate', 'indirect_available', 'oversight')),
      reason text not null,
      version integer not null,
      "updatedAt" timestamptz(3) not null,
      primary key ("userId", "procedureId")
    );

    create index on audit_events ("ownerId", "receivedAt")
      where action = 'hour_reminder.send';
    create index on conferences ("programId", start);
  `.execute(database);
}
