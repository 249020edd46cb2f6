import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/exerta_dev';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Creates a database with a random name on the development server, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `exerta_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const template = escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${name} template ${template} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}

/** Ends every connection to the database and refuses new ones, as a stopped PostgreSQL does. */
export async function disableDatabase(databaseUrl: string): Promise<void> {
  await setAllowConnections(databaseUrl, false);
  // Blocked connections end first, so that none continues when a lock's holder ends.
  const statement = `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = $1 and backend_type = 'client backend'
    order by cardinality(pg_blocking_pids(pid)) desc`;
  await runMaintenanceQuery(databaseUrl, statement, [getDatabaseName(databaseUrl)]);
}

export function enableDatabase(databaseUrl: string): Promise<void> {
  return setAllowConnections(databaseUrl, true);
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const statement = 'select from pg_database where datname = $1';
  return (await runMaintenanceQuery(databaseUrl, statement, [getDatabaseName(databaseUrl)])) === 1;
}

async function setAllowConnections(databaseUrl: string, isAllowed: boolean): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `alter database ${name} allow_connections ${isAllowed}`);
}

/** Runs `statement` in the `postgres` database of the same server, and returns the row count. */
async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<number | null> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (cause) {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/exerta_dev.`,
      { cause },
    );
  }
  try {
    return (await client.query(statement, values)).rowCount;
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
