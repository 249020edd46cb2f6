import { randomUUID } from 'node:crypto';

import { tzOffset } from '@date-fns/tz';
import { formatInstant, MINUTE_MS } from '@exerta/domain/clock';
import type { LocalDate } from '@exerta/domain/localDate';
import { sumBy } from '@exerta/domain/math';
import type { WorkoutProfile } from '@exerta/domain/schemas/profile';
import type { Workout } from '@exerta/domain/schemas/workout';
import type { WorkoutUpload } from '@exerta/domain/schemas/workoutUpload';
import { getEndTime } from '@exerta/domain/workout/timeline';
import type { ServerContext } from '@exerta/server/context';
import { saveWorkout } from '@exerta/server/workouts/mutations';

import type { SeedUser } from './accounts';
import { generateSamples, type Recording } from './generateSamples';

/** The part of an upload that does not depend on who saves it, or when. */
export type WorkoutContent = Omit<WorkoutUpload, 'id' | 'startedAt' | 'timeZone' | 'profile'>;

export function buildRecordedContent(
  recording: Recording,
  profile: WorkoutProfile,
): WorkoutContent {
  const samples = generateSamples(recording, profile);
  const altitudes = samples.flatMap((sample) => sample.altM ?? []);
  const rises = altitudes.map((altM, index) => altM - (altitudes[index - 1] ?? altM));
  const isIndoor = altitudes.length === 0;
  return {
    type: recording.type,
    source: 'sensor',
    indoor: isIndoor,
    durationSec: samples.length,
    distanceM: samples.at(-1)?.distanceM,
    steps: samples.at(-1)?.steps,
    elevGainM: isIndoor ? null : Math.round(sumBy(rises, (riseM) => Math.max(0, riseM))),
    samples,
  };
}

/** Returns the instant of `localTime` (`HH:mm`) on `localDate` in the user's time zone. */
export function getSeedTime(user: SeedUser, localDate: LocalDate, localTime: string): number {
  const wallClock = new Date(`${localDate}T${localTime}:00Z`);
  return wallClock.getTime() - tzOffset(user.timeZone, wallClock) * MINUTE_MS;
}

/** Saves a workout through the server's own save path, unless it would end in the future. */
export async function saveSeedWorkout(
  { db, clock }: ServerContext,
  user: SeedUser,
  startTime: number,
  content: WorkoutContent,
): Promise<Workout | null> {
  const upload = {
    ...content,
    id: randomUUID(),
    startedAt: formatInstant(startTime),
    timeZone: user.timeZone,
    profile: user.profile,
  };
  if (getEndTime(upload) > clock.now()) return null;
  return (await saveWorkout(db, user.id, upload, clock.now())).workout;
}
