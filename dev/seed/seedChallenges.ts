import { DAY_MS, formatInstant } from '@exerta/domain/clock';
import { addDays, getWeekStart } from '@exerta/domain/localDate';
import { joinChallenge } from '@exerta/server/challenges/entries';
import { createPublicChallenges } from '@exerta/server/challenges/publicChallenges';
import { listChallenges } from '@exerta/server/challenges/queries';
import { challenges } from '@exerta/server/challenges/tables';
import type { ServerContext } from '@exerta/server/context';
import { getLocalDate } from '@exerta/server/timeZone';

import type { SeedUser } from './accounts';
import type { LoginUsers } from './seedHistories';
import type { Members } from './seedPeople';
import { getSeedTime } from './workouts';

const WEEK_OFFSETS = [-3, -2, -1, 0];

/** Creates a coach's challenge and four weeks of public ones, with their participants. */
export async function seedChallenges(
  { db, clock }: ServerContext,
  { runner, beginner }: LoginUsers,
  { coach, cyclist, hiker, lifter, stranger }: Members,
): Promise<void> {
  const participantsByTitle: Record<string, SeedUser[]> = {
    'Get moving': [runner, beginner, hiker, lifter],
    'Steady 150': [runner, coach, cyclist, lifter, stranger],
    'Hard twenty': [runner, lifter],
    'Hard hour': [coach, cyclist],
    'Active month': [beginner, hiker],
    'To the max': [coach],
    'Tempo fortnight': [coach, cyclist],
  };

  const weekStart = getWeekStart(getLocalDate(clock.now(), coach.timeZone));
  await db.insert(challenges).values({
    creatorId: coach.id,
    title: 'Tempo fortnight',
    minEffort: 65,
    targetMinutes: 120,
    startsAt: formatInstant(getSeedTime(coach, weekStart, '00:00')),
    endsAt: formatInstant(getSeedTime(coach, addDays(weekStart, 14), '00:00')),
  });

  for (const weekOffset of WEEK_OFFSETS) {
    const time = clock.now() + weekOffset * 7 * DAY_MS;
    await createPublicChallenges(db, time);
    const { items } = await listChallenges(db, runner, { status: 'current', limit: 100 }, time);
    for (const { id, title } of items) {
      for (const user of participantsByTitle[title] ?? [])
        await joinChallenge(db, user.id, id, time);
    }
  }
}
