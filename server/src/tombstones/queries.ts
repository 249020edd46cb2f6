import { and, eq } from 'drizzle-orm';

import { tombstones } from './tables';
import { lockUser } from '../account/queries';
import type { Database } from '../db/connection';
import { ApiError } from '../http/errors';

/**
 * Call it before deleting the entity. It waits for a running create, and has its own transaction so
 * that the tombstone stays when the delete finds nothing.
 */
export async function saveTombstone(db: Database, userId: string, entityId: string): Promise<void> {
  await db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction.insert(tombstones).values({ userId, entityId }).onConflictDoNothing();
  });
}

/** Refuses to create an entity that the user has deleted. `transaction` must hold `lockUser`. */
export async function assertNoTombstone(
  transaction: Database,
  userId: string,
  entityId: string,
): Promise<void> {
  const tombstoneCount = await transaction.$count(
    tombstones,
    and(eq(tombstones.userId, userId), eq(tombstones.entityId, entityId)),
  );
  if (tombstoneCount > 0) throw new ApiError(410, 'deleted', 'You’ve already deleted this.');
}
