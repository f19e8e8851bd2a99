import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table procedures (
      id uuid primary key default gen_random_uuid(),
      "programId" uuid not null references programs,
      name text collate "und-x-icu" not null,
      target integer not null default 0 check (target >= 0),
      supervision text not null default 'direct'
        check (supervision in ('direct', 'indirect_immediate', 'indirect_available', 'oversight')),
      retired boolean not null default false,
      version integer not null default 1
    );
    create index on procedures ("programId");

    create table procedure_locations (
      "procedureId" uuid not null references procedures,
      "locationId" uuid not null references locations,
      primary key ("procedureId", "locationId")
    );

    -- Append-only. Version 0 has no fields and no row.
    create table log_field_sets (
      "programId" uuid not null references programs,
      version integer not null check (version > 0),
      fields jsonb not null,
      primary key ("programId", version)
    );

    create table procedure_logs (
      id uuid primary key,
      "programId" uuid not null references programs,
      "userId" uuid not null references users,
      "procedureId" uuid not null references procedures,
      "locationId" uuid not null references locations,
      "departmentId" uuid not null references departments,
      "observerId" uuid not null references users,
      "performedAt" timestamptz(3) not null,
      fields jsonb not null,
      "fieldsVersion" integer not null,
      status text not null check (status in ('pending', 'confirmed', 'rejected')),
      "rejectReason" text,
      version integer not null,
      "updatedAt" timestamptz(3) not null,
      check ("observerId" <> "userId"),
      check ((status = 'rejected') = ("rejectReason" is not null))
    );
    create index on procedure_logs ("userId", "performedAt", id);
    create index on procedure_logs ("observerId", "performedAt", id);
    -- Nearly all logs end up confirmed, so the others get small indexes.
    create index on procedure_logs ("userId", status, "performedAt", id)
      where status <> 'confirmed';
    create index on procedure_logs ("observerId", status, "performedAt", id)
      where status <> 'confirmed';
    create index on procedure_logs ("userId", "procedureId", "departmentId")
      where status = 'confirmed';
  `.execute(database);
}
