import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import { runMigrations } from 'graphile-worker';

import type { DatabasePool } from './db/connection';
import { createWorkerLogger } from './jobs/workerLogger';

// The path holds both for this file and for the bundle, dist/main.js.
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(db: DatabasePool, logger: FastifyBaseLogger): Promise<void> {
  const lockClient = await db.$client.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('exerta_migrations'))");
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: db.$client, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases its lock.
    lockClient.release(true);
  }
}
