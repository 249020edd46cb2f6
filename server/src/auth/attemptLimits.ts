import { formatInstant } from '@exerta/domain/clock';
import { and, eq, lte, sql } from 'drizzle-orm';

import { attemptCounters } from './tables';
import { calculateSha256 } from './tokens';
import type { Database } from '../db/connection';
import { getOnlyRow } from '../db/rows';
import { ApiError } from '../http/errors';

/** At most `maxCount` attempts per email address within `windowMs` of the first. */
export interface AttemptLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  userMessage: string;
}

/** Counts an attempt, and refuses it with 429 when it exceeds `limit`. */
export async function recordAttempt(
  db: Database,
  limit: AttemptLimit,
  email: string,
  now: number,
): Promise<void> {
  const keyHash = hashKey(limit, email);
  await db
    .delete(attemptCounters)
    .where(
      and(eq(attemptCounters.keyHash, keyHash), lte(attemptCounters.expiresAt, formatInstant(now))),
    );
  const rows = await db
    .insert(attemptCounters)
    .values({ keyHash, attemptCount: 1, expiresAt: formatInstant(now + limit.windowMs) })
    .onConflictDoUpdate({
      target: attemptCounters.keyHash,
      set: { attemptCount: sql`${attemptCounters.attemptCount} + 1` },
    })
    .returning();
  if (getOnlyRow(rows).attemptCount > limit.maxCount) {
    throw new ApiError(429, 'too_many_attempts', limit.userMessage);
  }
}

/** Reverts `recordAttempt` for an attempt that should not count against the user. */
export async function revertAttempt(
  db: Database,
  limit: AttemptLimit,
  email: string,
): Promise<void> {
  await db
    .update(attemptCounters)
    .set({ attemptCount: sql`${attemptCounters.attemptCount} - 1` })
    .where(eq(attemptCounters.keyHash, hashKey(limit, email)));
}

function hashKey(limit: AttemptLimit, email: string): string {
  return calculateSha256(`${limit.name}:${email}`);
}
