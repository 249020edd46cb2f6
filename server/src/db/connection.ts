import { MINUTE_MS, SECOND_MS } from '@exerta/domain/clock';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { DatabaseError, Pool } from 'pg';

const COLUMN_CASING = 'snake_case';
const DEADLOCK_ERROR_CODE = '40P01';

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type DatabasePool = NodePgDatabase & { $client: Pool };

export function connectDatabase(databaseUrl: string, logger: FastifyBaseLogger): DatabasePool {
  const pool = new Pool({
    connectionString: databaseUrl,
    // Shorter than the app's 10 s timeout. It also limits the wait for a busy pool.
    connectionTimeoutMillis: 8 * SECOND_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    // Releases the locks of an instance that lost its network during a transaction.
    idle_in_transaction_session_timeout: MINUTE_MS,
  });

  // Without listeners a lost connection ends the process. The pool reconnects on demand.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = drizzle({ client: pool, casing: COLUMN_CASING });
  // drizzle never releases a connection on which `begin` fails, so outages would exhaust the pool.
  db.transaction = async (runStatements, config) => {
    const client = await pool.connect();
    const connection = drizzle({ client, casing: COLUMN_CASING });
    try {
      return await retryAfterDeadlock(() => connection.transaction(runStatements, config));
    } finally {
      client.release();
    }
  };
  return db;
}

/** PostgreSQL ends a deadlock by rolling back one of its transactions, which can then run again. */
async function retryAfterDeadlock<Result>(runTransaction: () => Promise<Result>): Promise<Result> {
  try {
    return await runTransaction();
  } catch (error) {
    const cause = error instanceof Error ? error.cause : null;
    if (cause instanceof DatabaseError && cause.code === DEADLOCK_ERROR_CODE)
      return runTransaction();
    throw error;
  }
}
