import {
  BADGE_CODES,
  BADGES,
  calculateBadgeProgress,
  formatBadgeProgress,
  formatBadgeRule,
  type BadgeCode,
  type BadgeMetrics,
} from '@exerta/domain/badges';
import { formatInstant } from '@exerta/domain/clock';
import type { Badge } from '@exerta/domain/schemas/badge';
import type { Units } from '@exerta/domain/units';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { lifetimeTotals, userBadges } from './tables';
import { users } from '../account/tables';
import { challengeEntries } from '../challenges/tables';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createUnauthorizedError } from '../http/errors';
import { dailyTotals } from '../workouts/tables';

interface BadgeState {
  metrics: BadgeMetrics;
  earnedAtByCode: Partial<Record<BadgeCode, string>>;
}

/** Counting stops at the highest target, so its cost does not grow with a user's history. */
const MAX_CHALLENGE_TARGET = Math.max(
  ...Object.values(BADGES)
    .filter(({ metric }) => metric === 'completedChallengeCount')
    .map(({ target }) => target),
);

const badgeStateColumns = {
  metrics: {
    workoutCount: defaultToZero(lifetimeTotals.workoutCount),
    zone5Sec: defaultToZero(lifetimeTotals.zone5Sec),
    effortSec: defaultToZero(lifetimeTotals.effortSec),
    distanceM: defaultToZero(lifetimeTotals.distanceM),
    elevGainM: defaultToZero(lifetimeTotals.elevGainM),
    bestStreak: defaultToZero(sql`(
      select max(${dailyTotals.streakLength}) from ${dailyTotals}
      where ${dailyTotals.userId} = ${users.id}
    )`),
    completedChallengeCount: sql`(
      select count(*) from (
        select from ${challengeEntries}
        where ${challengeEntries.userId} = ${users.id}
          and ${challengeEntries.completedDate} is not null
        limit ${sql.raw(String(MAX_CHALLENGE_TARGET))}
      ) as completed_entries
    )`.mapWith(Number),
  },
  earnedAtByCode: sql<BadgeState['earnedAtByCode']>`(
    select coalesce(json_object_agg(${userBadges.code}, ${userBadges.earnedAt}), '{}')
    from ${userBadges} where ${userBadges.userId} = ${users.id}
  )`,
};

const selectBadgeState = prepareQuery('select_badge_state', (db) =>
  db
    .select(badgeStateColumns)
    .from(users)
    .leftJoin(lifetimeTotals, eq(lifetimeTotals.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getBadgeState(db: Database, userId: string): Promise<BadgeState> {
  const [state] = await selectBadgeState(db, { userId });
  if (!state) throw createUnauthorizedError();
  return state;
}

export function buildBadges({ metrics, earnedAtByCode }: BadgeState, units: Units): Badge[] {
  return BADGE_CODES.map((code) => {
    const badge = { code, name: BADGES[code].name, rule: formatBadgeRule(code, units) };
    const earnedAt = earnedAtByCode[code];
    if (earnedAt)
      return { ...badge, earnedAt: formatInstant(Date.parse(earnedAt)), progress: null };
    const progress = {
      fraction: calculateBadgeProgress(code, metrics),
      text: formatBadgeProgress(code, metrics, units),
    };
    return { ...badge, earnedAt: null, progress };
  });
}

function defaultToZero(value: SQLWrapper): SQL<number> {
  return sql`coalesce(${value}, 0)`.mapWith(Number);
}
