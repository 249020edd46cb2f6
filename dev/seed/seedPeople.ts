import { formatInstant } from '@exerta/domain/clock';
import { addDays } from '@exerta/domain/localDate';
import type { ServerContext } from '@exerta/server/context';
import { follows } from '@exerta/server/people/tables';
import { getLocalDate } from '@exerta/server/timeZone';

import { createSeedUser, type SeedUser } from './accounts';
import type { Recording } from './generateSamples';
import type { LoginUsers } from './seedHistories';
import { buildSegment, repeatSegments } from './trainingWeeks';
import { buildRecordedContent, getSeedTime, saveSeedWorkout } from './workouts';

const WORKOUT_DAY_OFFSETS = [0, -1, -3, -5];
const MEMBER_PROFILE = { age: 35, sex: 'unspecified', weightKg: 72, restingHr: 58 } as const;

export type Members = Record<'coach' | 'cyclist' | 'hiker' | 'lifter' | 'stranger', SeedUser>;

interface MemberOptions extends Omit<Recording, 'seed'> {
  email: string;
  displayName: string;
  isCoach?: boolean;
  title: string;
}

/**
 * Creates a community in which everyone but `stranger` and the newcomer follows one another.
 * `stranger` follows the runner, who has not followed back.
 */
export async function seedPeople(
  context: ServerContext,
  { runner, beginner }: LoginUsers,
): Promise<Members> {
  const { timeZone } = runner;
  const members = {
    coach: await seedMember(context, timeZone, {
      email: 'jonas@example.com',
      displayName: 'Jonas Okafor',
      isCoach: true,
      title: 'Four by four',
      type: 'run',
      segments: [
        buildSegment(12, 48),
        ...repeatSegments(4, [buildSegment(4, 88), buildSegment(4, 56)]),
        buildSegment(12, 50),
      ],
    }),
    cyclist: await seedMember(context, timeZone, {
      email: 'priya@example.com',
      displayName: 'Priya Nair',
      title: 'Lake loop',
      type: 'cycle',
      segments: [buildSegment(10, 50), buildSegment(18, 72), buildSegment(6, 52)],
    }),
    hiker: await seedMember(context, timeZone, {
      email: 'tomas@example.com',
      displayName: 'Tomás Lind',
      title: 'Ridge trail',
      type: 'hike',
      segments: [buildSegment(14, 54), buildSegment(13, 38)],
    }),
    lifter: await seedMember(context, timeZone, {
      email: 'aiko@example.com',
      displayName: 'Aiko Kato',
      title: 'Kettlebell circuit',
      type: 'strength',
      segments: repeatSegments(5, [buildSegment(1.5, 70), buildSegment(1.5, 36)]),
    }),
    stranger: await seedMember(context, timeZone, {
      email: 'zoe@example.com',
      displayName: 'Zoë Müller',
      title: 'Tempo run',
      type: 'run',
      segments: [buildSegment(15, 55), buildSegment(30, 76)],
    }),
  };

  const restingFriend = await createSeedUser(
    context,
    { ...MEMBER_PROFILE, email: 'leo@example.com', displayName: 'Leopold Fontaine-Whitaker' },
    timeZone,
  );

  const { stranger, ...activeFriends } = members;
  const friends = [runner, beginner, restingFriend, ...Object.values(activeFriends)];
  const createdAt = formatInstant(context.clock.now());
  const mutualFollows = friends.flatMap((follower) =>
    friends
      .filter((followee) => followee !== follower)
      .map((followee) => ({ followerId: follower.id, followeeId: followee.id, createdAt })),
  );
  await context.db
    .insert(follows)
    .values([...mutualFollows, { followerId: stranger.id, followeeId: runner.id, createdAt }]);
  return members;
}

async function seedMember(
  context: ServerContext,
  timeZone: string,
  { title, type, segments, ...identity }: MemberOptions,
): Promise<SeedUser> {
  const user = await createSeedUser(context, { ...MEMBER_PROFILE, ...identity }, timeZone);
  const today = getLocalDate(context.clock.now(), timeZone);
  for (const dayOffset of WORKOUT_DAY_OFFSETS) {
    const content = buildRecordedContent(
      { type, segments, seed: title.length - dayOffset },
      user.profile,
    );
    const startTime = getSeedTime(user, addDays(today, dayOffset), '06:05');
    await saveSeedWorkout(context, user, startTime, { ...content, title });
  }
  return user;
}
