import { addWeeks, listWeekStarts } from '@exerta/domain/insights/weeks';
import { addDays, getWeekStart } from '@exerta/domain/localDate';
import type { WorkoutProfile } from '@exerta/domain/schemas/profile';
import type { ServerContext } from '@exerta/server/context';
import { generateInsights } from '@exerta/server/insights/generation';
import { markInsightRead } from '@exerta/server/insights/queries';
import { getLocalDate } from '@exerta/server/timeZone';

import { createSeedUser, type SeedAccount, type SeedUser } from './accounts';
import { TEST_LOGINS } from './testLogins';
import { buildBeginnerWeek, buildRunnerWeek, type ScheduledWorkout } from './trainingWeeks';
import { getSeedTime, saveSeedWorkout } from './workouts';

const PAST_WEEK_COUNT = 16;

export type LoginUsers = Record<keyof typeof TEST_LOGINS, SeedUser>;

export async function seedHistories(context: ServerContext, timeZone: string): Promise<LoginUsers> {
  return {
    runner: await seedHistory(context, TEST_LOGINS.runner, timeZone, buildRunnerWeek),
    beginner: await seedHistory(context, TEST_LOGINS.beginner, timeZone, buildBeginnerWeek),
    newcomer: await createSeedUser(context, TEST_LOGINS.newcomer, timeZone),
  };
}

async function seedHistory(
  context: ServerContext,
  account: SeedAccount,
  timeZone: string,
  buildWeek: (weekIndex: number, profile: WorkoutProfile) => ScheduledWorkout[],
): Promise<SeedUser> {
  const today = getLocalDate(context.clock.now(), timeZone);
  const firstMonday = addWeeks(getWeekStart(today), -PAST_WEEK_COUNT);
  const user = await createSeedUser(
    context,
    account,
    timeZone,
    Date.parse(`${firstMonday}T12:00:00Z`),
  );

  for (let weekIndex = 0; weekIndex <= PAST_WEEK_COUNT; weekIndex += 1) {
    for (const { weekdayIndex, localTime, content } of buildWeek(weekIndex, user.profile)) {
      const localDate = addDays(firstMonday, weekIndex * 7 + weekdayIndex);
      await saveSeedWorkout(context, user, getSeedTime(user, localDate, localTime), content);
    }
  }

  // A regular user has read every report but the newest.
  await generateInsights(context.db, user.id, context.clock.now());
  for (const weekStart of listWeekStarts(firstMonday, addWeeks(getWeekStart(today), -2))) {
    await markInsightRead(context.db, user.id, weekStart);
  }
  return user;
}
