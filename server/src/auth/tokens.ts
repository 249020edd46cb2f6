import { createHash, randomBytes } from 'node:crypto';

import { formatInstant } from '@exerta/domain/clock';
import { eq } from 'drizzle-orm';

import { authTokens } from './tables';
import { users } from '../account/tables';
import type { Database } from '../db/connection';

export function calculateSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export async function issueToken(db: Database, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(authTokens)
    .values({ tokenHash: calculateSha256(token), userId, createdAt: formatInstant(now) });
  return token;
}

/** Signs out one phone. */
export async function revokeToken(db: Database, userId: string, tokenHash: string): Promise<void> {
  await clearPushToken(db, userId);
  await db.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
}

/** Signs out every phone. */
export async function revokeAllTokens(db: Database, userId: string): Promise<void> {
  await clearPushToken(db, userId);
  await db.delete(authTokens).where(eq(authTokens.userId, userId));
}

async function clearPushToken(db: Database, userId: string): Promise<void> {
  await db.update(users).set({ pushToken: null }).where(eq(users.id, userId));
}
