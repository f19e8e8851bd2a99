import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists btree_gist;

    create table hour_entries (
      id uuid primary key,
      "userId" uuid not null references users,
      date date not null,
      start timestamptz(3) not null,
      "end" timestamptz(3) not null,
      "locationId" uuid not null references locations,
      type text not null check (type in ('clinical', 'moonlighting', 'at_home_call')),
      source text not null check (source in ('manual', 'scheduled')),
      status text not null check (status in ('scheduled', 'pending', 'approved', 'did_not_work')),
      version integer not null,
      "updatedAt" timestamptz(3) not null,
      -- An empty range would pass the exclusion constraint.
      check ("end" > start),
      constraint hour_entries_no_overlap
        exclude using gist ("userId" with =, tstzrange(start, "end") with &&)
        where (status in ('pending', 'approved'))
    );
    create index on hour_entries ("userId", date);

    create table violations (
      id uuid primary key,
      "userId" uuid not null references users,
      rule text not null check (rule in ('weekly_80', 'continuous_24_4', 'day_off_1_in_7', 'rest_8')),
      "periodStart" date not null,
      "periodEnd" date not null,
      measured double precision not null,
      "limit" double precision not null,
      "entryIds" uuid[] not null
    );
    create index on violations ("userId", "periodEnd", id);
  `.execute(database);
}
