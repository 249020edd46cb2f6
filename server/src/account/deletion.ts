import { eq } from 'drizzle-orm';

import { users } from './tables';
import { signInCodes } from '../auth/tables';
import { deleteOrphanedChallenges } from '../challenges/mutations';
import { acquireAdvisoryLock } from '../db/advisoryLock';
import type { Database } from '../db/connection';
import { removeUserJobs } from '../jobs/queue';
import { planGrants } from '../plans/tables';
import { deleteUserContent } from '../posts/deletion';

/** Deletes the user and all of their data. Rows that reference `users` go by cascade. */
export async function deleteAccount(db: Database, userId: string): Promise<void> {
  await db.transaction(async (transaction) => {
    // Two cascades would lock the rows that both users share, such as comments, in opposite orders.
    await acquireAdvisoryLock(transaction, 'account_deletion');
    // Unlike `lockUser`, this lock also blocks new rows that reference the user, such as a photo.
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return;

    await removeUserJobs(transaction, userId);
    await deleteUserContent(transaction, userId);
    await transaction.delete(planGrants).where(eq(planGrants.email, user.email));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, userId));
    await deleteOrphanedChallenges(transaction);
  });
}
