import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table passkeys (
      id uuid primary key default gen_random_uuid(),
      "userId" uuid not null references users,
      "credentialId" text not null unique,
      "publicKey" bytea not null,
      "signatureCount" bigint not null,
      "deviceName" text not null,
      "createdAt" timestamptz(3) not null,
      "lastUsedAt" timestamptz(3)
    );
    create index on passkeys ("userId");

    create table used_passkey_challenges (
      id uuid primary key,
      "usedAt" timestamptz(3) not null
    );

    alter table sessions
      add "deviceName" text not null default 'Unknown device';

    alter table refresh_tokens
      add "createdAt" timestamptz(3) not null default now();
  `.execute(database);
}
