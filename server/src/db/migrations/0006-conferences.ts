import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table conferences (
      id uuid primary key,
      "programId" uuid not null references programs,
      title text not null,
      start timestamptz(3) not null,
      "end" timestamptz(3) not null,
      "locationId" uuid not null references locations,
      secret text not null,
      "seriesId" uuid,
      "weekIndex" integer not null default 0,
      version integer not null default 1,
      "deletedAt" timestamptz(3),
      check ("end" > start)
    );
    create index on conferences ("programId", "end", id);
    create index on conferences ("seriesId", "weekIndex");

    create table attendance (
      id uuid primary key,
      "userId" uuid not null references users,
      "conferenceId" uuid not null references conferences,
      "scannedAt" timestamptz(3) not null,
      "receivedAt" timestamptz(3) not null,
      source text not null check (source in ('scan', 'manual')),
      "syncedLate" boolean not null,
      unique ("conferenceId", "userId")
    );
    create index on attendance ("userId", "scannedAt", id);

    create table attendance_corrections (
      id bigint generated always as identity primary key,
      "conferenceId" uuid not null references conferences,
      "userId" uuid not null references users,
      "coordinatorId" uuid not null references users,
      action text not null check (action in ('add', 'remove')),
      reason text not null,
      "createdAt" timestamptz(3) not null
    );
    create index on attendance_corrections ("conferenceId");
  `.execute(database);
}
