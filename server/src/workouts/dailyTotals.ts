import { calculateLeaderboardScore } from '@exerta/domain/leaderboardScore';
import type { LocalDate } from '@exerta/domain/localDate';
import type { User } from '@exerta/domain/schemas/account';
import { calculateStreakDays, getCurrentStreak, type StreakDay } from '@exerta/domain/streak';
import { and, desc, eq, gte, lt, max, sql, type SQL } from 'drizzle-orm';

import { dailyTotals, workouts } from './tables';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';

const streakDayColumns = {
  localDate: dailyTotals.localDate,
  streakLength: dailyTotals.streakLength,
};

const belongsToUser = eq(dailyTotals.userId, sql.placeholder('userId'));

/** Recalculates the totals of `localDate` from its workouts, and the streaks that it affects. */
export async function refreshDailyTotals(
  transaction: Database,
  userId: string,
  localDate: LocalDate,
): Promise<void> {
  const dayWorkouts = await transaction
    .select({ source: workouts.source, effortSec: workouts.effortSec })
    .from(workouts)
    .where(and(eq(workouts.userId, userId), eq(workouts.localDate, localDate)));

  if (dayWorkouts.length === 0) {
    await transaction.delete(dailyTotals).where(isUserDay(userId, localDate));
  } else {
    const leaderboardScore = calculateLeaderboardScore(dayWorkouts);
    await transaction
      .insert(dailyTotals)
      .values({ userId, localDate, leaderboardScore, streakLength: 1 })
      .onConflictDoUpdate({
        target: [dailyTotals.userId, dailyTotals.localDate],
        set: { leaderboardScore },
      });
  }
  await refreshStreakLengths(transaction, userId, localDate);
}

const selectStreak = prepareQuery('select_streak', (db) => {
  const bestLengthQuery = db
    .select({ best: max(dailyTotals.streakLength) })
    .from(dailyTotals)
    .where(belongsToUser);
  return db
    .select({ ...streakDayColumns, best: sql<number>`${bestLengthQuery}` })
    .from(dailyTotals)
    .where(belongsToUser)
    .orderBy(desc(dailyTotals.localDate))
    .limit(1);
});

export async function getStreak(
  db: Database,
  userId: string,
  today: LocalDate,
): Promise<User['streak']> {
  const [lastDay] = await selectStreak(db, { userId });
  if (!lastDay) return { current: 0, best: 0, lastDay: null };
  return {
    current: getCurrentStreak(lastDay, today),
    best: lastDay.best,
    lastDay: lastDay.localDate,
  };
}

const selectPrecedingDay = prepareQuery('select_preceding_day', (db) =>
  db
    .select(streakDayColumns)
    .from(dailyTotals)
    .where(and(belongsToUser, lt(dailyTotals.localDate, sql.placeholder('localDate'))))
    .orderBy(desc(dailyTotals.localDate))
    .limit(1),
);

/** Returns the last date with a workout before `localDate`. */
export async function findPrecedingDay(
  db: Database,
  userId: string,
  localDate: LocalDate,
): Promise<StreakDay | null> {
  const [day] = await selectPrecedingDay(db, { userId, localDate });
  return day ?? null;
}

async function refreshStreakLengths(
  transaction: Database,
  userId: string,
  startDate: LocalDate,
): Promise<void> {
  const storedDays = await transaction
    .select(streakDayColumns)
    .from(dailyTotals)
    .where(and(eq(dailyTotals.userId, userId), gte(dailyTotals.localDate, startDate)))
    .orderBy(dailyTotals.localDate);
  const changedDays = calculateStreakDays(
    storedDays.map((day) => day.localDate),
    await findPrecedingDay(transaction, userId, startDate),
  ).filter((day, index) => day.streakLength !== storedDays[index]?.streakLength);

  for (const { localDate, streakLength } of changedDays) {
    await transaction.update(dailyTotals).set({ streakLength }).where(isUserDay(userId, localDate));
  }
}

function isUserDay(userId: string, localDate: LocalDate): SQL | undefined {
  return and(eq(dailyTotals.userId, userId), eq(dailyTotals.localDate, localDate));
}
