/**
 * Migration N moves `PRAGMA user_version` from N to N + 1. A released migration
 * is never edited. A release that changes an outbox payload must migrate the
 * stored items, and one that changes a cached response must empty query_cache.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table session (
      id integer primary key check (id = 1),
      user text not null,
      lastActiveAt text not null
    )`,
    `create table outbox (
      id text primary key,
      ownerId text not null,
      position integer not null,
      kind text not null,
      records text not null,
      payload text not null,
      timeZone text not null,
      createdAt text not null,
      serverErrorCount integer not null,
      failure text
    )`,
    `create table drafts (
      ownerId text not null,
      key text not null,
      answers text not null,
      primary key (ownerId, key)
    )`,
    `create table query_cache (
      queryKey text primary key,
      data text not null,
      updatedAt integer not null
    )`,
  ],
  [`delete from query_cache where queryKey like '["reports",%'`],
];
