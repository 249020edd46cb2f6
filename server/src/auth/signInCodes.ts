import { randomInt } from 'node:crypto';

import { formatInstant, HOUR_MS, MINUTE_MS } from '@exerta/domain/clock';
import * as argon2 from '@node-rs/argon2';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { recordAttempt, revertAttempt, type AttemptLimit } from './attemptLimits';
import { signInCodes } from './tables';
import type { Database } from '../db/connection';
import { ApiError } from '../http/errors';
import type { Mail } from '../mail/mailer';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODE_REQUEST_LIMIT: AttemptLimit = {
  name: 'code_request',
  maxCount: 5,
  windowMs: HOUR_MS,
  userMessage: 'You can ask for 5 codes an hour. Use the latest one, or try again later.',
};

export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const { db, mailer, logger, clock } = context;
  await recordAttempt(db, CODE_REQUEST_LIMIT, email, clock.now());

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await argon2.hash(code);
  try {
    await mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    logger.error({ err: error }, 'SMTP delivery of a sign-in code failed');
    await revertAttempt(db, CODE_REQUEST_LIMIT, email);
    throw new ApiError(
      503,
      'mail_unavailable',
      'We could not send the email. Check the address and try again in a moment.',
    );
  }

  // Stored after sending, so that a failed delivery leaves the previous code valid.
  const row = {
    email,
    codeHash,
    attemptCount: 0,
    expiresAt: formatInstant(clock.now() + CODE_LIFETIME_MS),
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Accepts `code` at most once, and throws when it is wrong, expired or tried too often. */
export async function consumeSignInCode(
  db: Database,
  email: string,
  code: string,
  now: number,
): Promise<void> {
  // The attempt is counted before it is checked, so concurrent guesses cannot exceed the limit.
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, formatInstant(now))))
    .returning();
  if (!row) throw createExpiredCodeError();
  if (row.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError(429, 'too_many_attempts', 'A code allows 5 attempts. Ask for a new one.');
  }
  if (!(await argon2.verify(row.codeHash, code))) {
    throw new ApiError(401, 'wrong_code', 'That code is not right. Check the latest email.');
  }

  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, row.codeHash)));
  if (rowCount === 0) throw createExpiredCodeError();
}

function createExpiredCodeError(): ApiError {
  return new ApiError(401, 'expired_code', 'A code works once, for 10 minutes. Ask for a new one.');
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Exerta code`,
    text: [
      `Enter ${code} in Exerta to continue. The code works once, for 10 minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}
