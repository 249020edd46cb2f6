import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { Pool } from 'pg';

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type DatabasePool = NodePgDatabase & { $client: Pool };

export function connectDatabase(databaseUrl: string, logger: FastifyBaseLogger): DatabasePool {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 8000 });

  // Without listeners a lost connection ends the process. The pool reconnects on demand.
  function logConnectionError(error: Error): void {
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return drizzle({ client: pool, casing: 'snake_case' });
}
