import { sql } from 'drizzle-orm';

import type { Database } from './connection';

/** Serializes the transactions that pass the same `lockName`. Call it before locking any row. */
export async function acquireAdvisoryLock(transaction: Database, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${lockName}))`);
}
