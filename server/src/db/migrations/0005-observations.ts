import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table epas (
      id uuid primary key,
      "programId" uuid not null references programs,
      code text not null,
      title text not null,
      levels text[] not null,
      retired boolean not null,
      version integer not null,
      unique ("programId", code)
    );

    -- Every version is kept, because an offline device may still be rating on it.
    create table epa_versions (
      "epaId" uuid not null references epas,
      version integer not null,
      code text not null,
      title text not null,
      levels text[] not null,
      primary key ("epaId", version)
    );

    create table observations (
      id uuid primary key,
      "programId" uuid not null references programs,
      "traineeId" uuid not null references users,
      "epaId" uuid not null,
      "epaVersion" integer not null,
      "supervisorId" uuid references users,
      "supervisorName" text not null,
      mode text not null check (mode in ('on_device', 'request')),
      status text not null check (status in ('requested', 'completed')),
      level integer check (level >= 1),
      comment text not null,
      attested boolean not null,
      "observedAt" timestamptz(3) not null,
      "receivedAt" timestamptz(3) not null,
      "expiresAt" timestamptz(3),
      "completedAt" timestamptz(3),
      "disputedAt" timestamptz(3),
      version integer not null,
      foreign key ("epaId", "epaVersion") references epa_versions,
      check ((status = 'completed') = (level is not null)),
      check (mode = 'on_device' or "supervisorId" is not null)
    );
    create index on observations ("traineeId", "observedAt", id);
    create index on observations ("supervisorId", "observedAt", id);
    create index on observations ("programId", "observedAt", id);
    create index on observations ("supervisorId", "expiresAt") where status = 'requested';
  `.execute(database);
}
