import { formatInstant, MINUTE_MS } from '@exerta/domain/clock';
import type { CodeVerification, PasswordSignIn, Session } from '@exerta/domain/schemas/auth';
import * as argon2 from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import { recordAttempt, revertAttempt, type AttemptLimit } from './attemptLimits';
import { consumeSignInCode } from './signInCodes';
import { issueToken, revokeAllTokens } from './tokens';
import { getUser, lockUserIfExists } from '../account/queries';
import { users } from '../account/tables';
import type { Database } from '../db/connection';
import { getOnlyRow } from '../db/rows';
import { ApiError } from '../http/errors';

const PASSWORD_LIMIT: AttemptLimit = {
  name: 'password',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  userMessage: 'You can try 10 passwords in 15 minutes. Wait a while, or sign in with a code.',
};

/** Creates the account on first use. A `password` replaces the old one and signs out elsewhere. */
export async function signInWithCode(
  db: Database,
  { email, code, password }: CodeVerification,
  now: number,
): Promise<Session> {
  await consumeSignInCode(db, email, code, now);
  const passwordHash = password === undefined ? undefined : await argon2.hash(password);

  return db.transaction(async (transaction) => {
    const rows = await transaction
      .insert(users)
      .values({ email, passwordHash, createdAt: formatInstant(now) })
      .onConflictDoUpdate({ target: users.email, set: { email, passwordHash } })
      .returning({ userId: users.id });
    const { userId } = getOnlyRow(rows);
    if (passwordHash !== undefined) await revokeAllTokens(transaction, userId);
    return createSession(transaction, userId, now);
  });
}

export async function signInWithPassword(
  db: Database,
  { email, password }: PasswordSignIn,
  now: number,
): Promise<Session> {
  await recordAttempt(db, PASSWORD_LIMIT, email, now);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isCorrect) throw createWrongCredentialsError();
  await revertAttempt(db, PASSWORD_LIMIT, email);

  return db.transaction(async (transaction) => {
    // The password can be reset, or the account deleted, during the verification.
    const lockedUser = await lockUserIfExists(transaction, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createWrongCredentialsError();
    return createSession(transaction, user.id, now);
  });
}

function createWrongCredentialsError(): ApiError {
  return new ApiError(401, 'wrong_credentials', 'The email address or password is not right.');
}

async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password);
  // Takes as long as a verification, so the response time does not reveal who has an account.
  await argon2.hash(password);
  return false;
}

async function createSession(db: Database, userId: string, now: number): Promise<Session> {
  return { token: await issueToken(db, userId, now), user: await getUser(db, userId, now) };
}
