import { randomUUID } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { DATABASE_URL } from '../settings';

const UNDEFINED_DATABASE = '3D000';

export class PostgresUnavailableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const reason = cause instanceof DatabaseError ? ` (${cause.message})` : '';
    super(
      [
        `Cannot use PostgreSQL at ${new URL(databaseUrl).host}${reason}.`,
        'Start a PostgreSQL server, and set DATABASE_URL to a role that may create databases:',
        '  export DATABASE_URL=postgres://user:password@localhost:5432/wardtally_dev',
      ].join('\n'),
    );
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.toString();
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function runAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw new PostgresUnavailableError(databaseUrl, error);
  }
}

/** Returns the URL of another database on the server of DATABASE_URL. */
export function getSiblingDatabaseUrl(name: string): string {
  return replaceDatabaseName(DATABASE_URL, name);
}

export function createDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const template = templateUrl ? `template ${getQuotedName(templateUrl)}` : '';
  return runAdminStatement(
    databaseUrl,
    `create database ${getQuotedName(databaseUrl)} ${template}`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(
      error instanceof DatabaseError && error.code === UNDEFINED_DATABASE
    )) {
      throw new PostgresUnavailableError(databaseUrl, error);
    }
    await createDatabase(databaseUrl);
  }
}

export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `wardtally_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getSiblingDatabaseUrl(name);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminStatement(
    databaseUrl,
    `drop database if exists ${getQuotedName(databaseUrl)} with (force)`,
  );
}
