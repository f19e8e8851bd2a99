import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table leave_days (
      "userId" uuid not null references users,
      date date not null,
      primary key ("userId", date)
    );

    create table violation_explanations (
      "entryId" uuid not null references hour_entries on delete cascade,
      rule text not null,
      text text not null,
      primary key ("entryId", rule)
    );
  `.execute(database);
}
