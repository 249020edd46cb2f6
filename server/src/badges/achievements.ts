import { BADGES } from '@exerta/domain/badges';
import type { LocalDate } from '@exerta/domain/localDate';
import { badgeCodeSchema, type Achievements } from '@exerta/domain/schemas/badge';
import { and, between, eq, sql } from 'drizzle-orm';

import { userBadges } from './tables';
import { challengeEntries, challenges } from '../challenges/tables';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';

const selectAchievements = prepareQuery('select_achievements', (db) => {
  const userId = sql.placeholder('userId');
  const startDate = sql.placeholder('startDate');
  const endDate = sql.placeholder('endDate');
  const badgeQuery = db
    .select({
      key: sql<string>`${userBadges.code}`.as('key'),
      challengeTitle: sql<string | null>`null`,
      earnedAt: userBadges.earnedAt,
    })
    .from(userBadges)
    .where(and(eq(userBadges.userId, userId), between(userBadges.earnedDate, startDate, endDate)));
  const challengeQuery = db
    .select({
      key: sql<string>`${challenges.id}::text`.as('key'),
      challengeTitle: challenges.title,
      earnedAt: sql<string>`${challengeEntries.completedAt}`,
    })
    .from(challengeEntries)
    .innerJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
    .where(
      and(
        eq(challengeEntries.userId, userId),
        between(challengeEntries.completedDate, startDate, endDate),
      ),
    );
  return badgeQuery.unionAll(challengeQuery).orderBy(sql`earned_at, key`);
});

/**
 * Returns what `userId` achieved from `startDate` to `endDate`, inclusive. An achievement has the
 * local date of the workout that earned it, whenever that workout reached the server.
 */
export async function listAchievements(
  db: Database,
  userId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Achievements> {
  const rows = await selectAchievements(db, { userId, startDate, endDate });
  return {
    badges: rows
      .filter(({ challengeTitle }) => challengeTitle === null)
      .map(({ key }) => badgeCodeSchema.parse(key))
      .map((code) => ({ code, name: BADGES[code].name })),
    challenges: rows.flatMap(({ key, challengeTitle }) =>
      challengeTitle === null ? [] : { id: key, title: challengeTitle },
    ),
  };
}
