import { sql, type Kysely } from 'kysely';

// The ICU collation sorts names without regard to case and accents.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table programs (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      "timeZone" text not null
    );

    create table departments (
      id uuid primary key default gen_random_uuid(),
      "programId" uuid not null references programs,
      name text collate "und-x-icu" not null,
      retired boolean not null default false,
      unique ("programId", id)
    );

    create table locations (
      id uuid primary key default gen_random_uuid(),
      "programId" uuid not null,
      "departmentId" uuid not null,
      name text collate "und-x-icu" not null,
      retired boolean not null default false,
      foreign key ("programId", "departmentId") references departments ("programId", id)
    );
    create index on locations ("programId");

    create table users (
      id uuid primary key default gen_random_uuid(),
      "directoryId" text not null unique,
      email text not null,
      "fullName" text collate "und-x-icu" not null,
      role text not null check (role in ('gme', 'ume', 'faculty', 'coordinator')),
      "programId" uuid not null,
      "homeDepartmentId" uuid not null,
      "lastActiveAt" timestamptz(3),
      "deactivatedAt" timestamptz(3),
      foreign key ("programId", "homeDepartmentId") references departments ("programId", id)
    );
    create index on users ("programId", role);

    create table passcodes (
      "userId" uuid primary key references users,
      hash text not null,
      "expiresAt" timestamptz(3) not null,
      "attemptCount" integer not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      "userId" uuid not null references users,
      "createdAt" timestamptz(3) not null,
      "lastActiveAt" timestamptz(3) not null,
      "directoryCheckedAt" timestamptz(3) not null,
      "lastUsedTokenHash" text
    );
    create index on sessions ("userId");

    create table refresh_tokens (
      hash text primary key,
      "sessionId" uuid not null references sessions on delete cascade,
      "parentHash" text
    );
    create index on refresh_tokens ("sessionId");

    -- rate-limiter-flexible dictates this layout.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table idempotency_keys (
      "userId" uuid not null references users,
      key text not null,
      "requestHash" text not null,
      response json not null,
      "createdAt" timestamptz(3) not null,
      primary key ("userId", key)
    );

    create table audit_events (
      id bigint generated always as identity primary key,
      "actorId" uuid not null references users,
      "ownerId" uuid references users,
      action text not null,
      "recordId" uuid not null,
      before jsonb,
      after jsonb,
      "savedAt" timestamptz(3) not null,
      "receivedAt" timestamptz(3) not null
    );
    create index on audit_events ("ownerId", id);
  `.execute(database);
}
