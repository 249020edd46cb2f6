import { formatInstant } from '@exerta/domain/clock';
import type { LocalDate } from '@exerta/domain/localDate';
import type { Nudge, NudgeCreate } from '@exerta/domain/schemas/nudge';
import { and, eq, sql } from 'drizzle-orm';

import { nudges } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { RequestUser } from '../auth/accessControl';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { getOnlyRow } from '../db/rows';
import { ApiError, createIdConflictError } from '../http/errors';
import { enqueueJob } from '../jobs/queue';
import { isFollow, lockUserPair } from '../people/queries';
import { follows } from '../people/tables';
import { sendPushJob } from '../push/sendPushJob';
import { getLocalDate } from '../timeZone';

const selectSentNudges = prepareQuery('select_sent_nudges', (db) =>
  db
    .select()
    .from(nudges)
    .where(
      and(
        eq(nudges.fromId, sql.placeholder('fromId')),
        eq(nudges.localDate, sql.placeholder('localDate')),
      ),
    ),
);

export function listSentNudges(
  db: Database,
  fromId: string,
  localDate: LocalDate,
): Promise<Nudge[]> {
  return selectSentNudges(db, { fromId, localDate });
}

/** Stores a nudge and enqueues its push. Repeating `id` returns the stored nudge with `isNew` false. */
export function sendNudge(
  db: Database,
  sender: RequestUser,
  { id, toId }: NudgeCreate,
  now: number,
): Promise<{ nudge: Nudge; isNew: boolean }> {
  return db.transaction(async (transaction) => {
    await lockUserPair(transaction, sender.id, toId);
    const [storedNudge] = await transaction.select().from(nudges).where(eq(nudges.id, id));
    if (storedNudge) {
      if (storedNudge.fromId !== sender.id) throw createIdConflictError();
      return { nudge: storedNudge, isNew: false };
    }

    const followCount = await transaction.$count(follows, isFollow(sender.id, toId));
    if (followCount === 0) {
      throw new ApiError(403, 'not_following', 'You can only nudge people you follow.');
    }

    const [nudge] = await transaction
      .insert(nudges)
      .values({
        id,
        fromId: sender.id,
        toId,
        sentAt: formatInstant(now),
        localDate: getLocalDate(now, sender.timeZone),
      })
      .onConflictDoNothing()
      .returning();
    if (!nudge) {
      throw new ApiError(409, 'already_nudged', 'You’ve already nudged this person today.');
    }
    await enqueueNudgePush(transaction, nudge);
    return { nudge, isNew: true };
  });
}

async function enqueueNudgePush(transaction: Database, { fromId, toId }: Nudge): Promise<void> {
  const { displayName } = getOnlyRow(
    await transaction.select(publicUserColumns).from(users).where(eq(users.id, fromId)),
  );
  await enqueueJob(transaction, sendPushJob, {
    userId: toId,
    title: `${displayName} nudged you`,
    body: 'Up for a workout today? Any effort counts.',
    data: { kind: 'nudge' },
  });
}
