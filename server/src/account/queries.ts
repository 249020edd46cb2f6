import { getYear } from '@exerta/domain/localDate';
import { estimateMaxHr } from '@exerta/domain/profile';
import type { User, UserUpdate } from '@exerta/domain/schemas/account';
import {
  createBirthYearSchema,
  hasValidHeartRateReserve,
  HEART_RATE_RESERVE_MESSAGE,
} from '@exerta/domain/schemas/profile';
import { eq, or, sql } from 'drizzle-orm';

import { acquireAdvisoryLock } from '../db/advisoryLock';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createUnauthorizedError, createValidationError } from '../http/errors';
import { assertTimeZone, getLocalDate } from '../timeZone';
import { users, type UserRow } from './tables';
import { getStreak } from '../workouts/dailyTotals';

/**
 * Locks the user's row until `transaction` ends. Every transaction that changes figures derived
 * from a user's workouts starts with it, which serializes them per user.
 */
export async function lockUser(transaction: Database, userId: string): Promise<UserRow> {
  const row = await lockUserIfExists(transaction, userId);
  if (!row) throw createUnauthorizedError();
  return row;
}

/** Like `lockUser`, for a job, which can run after its user was deleted. */
export async function lockUserIfExists(
  transaction: Database,
  userId: string,
): Promise<UserRow | null> {
  const [row] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return row ?? null;
}

const selectUser = prepareQuery('select_user', (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getUser(db: Database, userId: string, now: number): Promise<User> {
  const [row] = await selectUser(db, { userId });
  if (!row) throw createUnauthorizedError();
  const { passwordHash, searchName, ...fields } = row;
  const today = getLocalDate(now, row.timeZone);
  const estimatedMaxHr =
    row.birthYear === null ? null : estimateMaxHr(getYear(today) - row.birthYear);
  return {
    ...fields,
    authId: row.email,
    hasPassword: passwordHash !== null,
    effectiveMaxHr: row.maxHr ?? estimatedMaxHr,
    streak: await getStreak(db, userId, today),
  };
}

export async function updateUser(
  db: Database,
  userId: string,
  update: UserUpdate,
  now: number,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await db.transaction(async (transaction) => {
    if (update.pushToken) await releasePushToken(transaction, update.pushToken, userId);
    assertValidUpdate(await lockUser(transaction, userId), update, now);
    await transaction.update(users).set(update).where(eq(users.id, userId));
  });
}

/** A token identifies a phone, which belongs to the account that registered it last. */
async function releasePushToken(
  transaction: Database,
  pushToken: string,
  newOwnerId: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `push_token:${pushToken}`);
  const isOldOwner = eq(users.pushToken, pushToken);
  // Locking both owners in ID order prevents a deadlock.
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(or(isOldOwner, eq(users.id, newOwnerId)))
    .orderBy(users.id)
    .for('update');
  await transaction.update(users).set({ pushToken: null }).where(isOldOwner);
}

/** Checks the rules that depend on the date or on stored values. */
function assertValidUpdate(row: UserRow, update: UserUpdate, now: number): void {
  const updatedRow = { ...row, ...update };
  assertTimeZone(updatedRow.timeZone);
  if (!hasValidHeartRateReserve(updatedRow)) {
    throw createValidationError('maxHr', HEART_RATE_RESERVE_MESSAGE);
  }
  const birthYearSchema = createBirthYearSchema(getYear(getLocalDate(now, updatedRow.timeZone)));
  const birthYearIssue = birthYearSchema.optional().safeParse(update.birthYear).error?.issues[0];
  if (birthYearIssue) throw createValidationError('birthYear', birthYearIssue.message);
}
