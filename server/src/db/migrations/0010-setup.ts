import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table programs add "optionalSetupSkipped" boolean not null default false;
    alter table departments add version integer not null default 1;
    alter table locations add version integer not null default 1;

    -- A person has one row per program, and at most one of them is active.
    alter table users
      add version integer not null default 1,
      add "joinedAt" timestamptz(3) not null default now(),
      drop constraint "users_directoryId_key",
      add unique ("directoryId", "programId");
    create unique index on users ("directoryId") where "deactivatedAt" is null;
  `.execute(database);
}
