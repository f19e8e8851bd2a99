import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Identifies a shift in a repeated import after the trainee has moved its entry.
    create table published_shifts (
      "entryId" uuid primary key references hour_entries on delete cascade,
      "userId" uuid not null,
      date date not null,
      start timestamptz(3) not null,
      "end" timestamptz(3) not null,
      "locationId" uuid not null,
      type text not null
    );
    create index on published_shifts ("userId", date);

    create table schedule_previews (
      id uuid primary key default gen_random_uuid(),
      "programId" uuid not null references programs,
      -- Not jsonb, which rejects some characters that a quoted cell can contain.
      draft json not null,
      "expiresAt" timestamptz(3) not null
    );
    create index on schedule_previews ("programId", "expiresAt");
  `.execute(database);
}
