import type { User } from '../src/schemas/account';
import type { WorkoutProfile } from '../src/schemas/profile';
import type { Sample } from '../src/schemas/timeline';
import type { Workout } from '../src/schemas/workout';
import type { WorkoutUpload } from '../src/schemas/workoutUpload';
import { deriveWorkout } from '../src/workout/deriveWorkout';

export const TEST_PROFILE: WorkoutProfile = {
  age: 30,
  sex: 'male',
  weightKg: 75,
  restingHr: 60,
  maxHr: 187,
};

interface EffortSegment {
  durationSec: number;
  effort: number | null;
}

/** Returns one sample per second, with the heart rate that gives `effort` for `TEST_PROFILE`. */
export function buildEffortSamples(segments: EffortSegment[]): Sample[] {
  const { restingHr, maxHr } = TEST_PROFILE;
  return segments
    .flatMap(({ durationSec, effort }) => Array.from({ length: durationSec }, () => effort))
    .map((effort, t) => ({
      t,
      effort,
      hr: effort === null ? null : Math.round(restingHr + (effort / 100) * (maxHr - restingHr)),
    }));
}

export function buildManualUpload(overrides: Partial<WorkoutUpload> = {}): WorkoutUpload {
  return {
    id: crypto.randomUUID(),
    type: 'run',
    indoor: false,
    source: 'manual',
    startedAt: '2027-01-06T08:00:00.000Z',
    timeZone: 'UTC',
    durationSec: 1800,
    profile: TEST_PROFILE,
    estimatedEffort: 80,
    ...overrides,
  };
}

export function buildSensorUpload(
  segments: EffortSegment[],
  overrides: Partial<WorkoutUpload> = {},
): WorkoutUpload {
  const samples = buildEffortSamples(segments);
  return buildManualUpload({
    source: 'sensor',
    estimatedEffort: undefined,
    durationSec: samples.length,
    samples,
    ...overrides,
  });
}

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

/** Returns the workout that the server stores for `upload` in UTC. The default earns 24 points. */
export function buildWorkout(upload: Partial<WorkoutUpload> = {}): Workout {
  const completeUpload = buildManualUpload(upload);
  return deriveWorkout(completeUpload, {
    userId: TEST_USER_ID,
    localDate: completeUpload.startedAt.slice(0, 10),
    localHour: new Date(completeUpload.startedAt).getUTCHours(),
  }).workout;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    authId: 'maya@example.com',
    email: 'maya@example.com',
    hasPassword: true,
    displayName: 'Maya Chen',
    birthYear: 1997,
    sex: 'female',
    weightKg: 60,
    restingHr: 60,
    maxHr: null,
    effectiveMaxHr: 187,
    isCoach: false,
    units: 'metric',
    timeZone: 'UTC',
    pushToken: null,
    createdAt: '2026-09-01T08:00:00.000Z',
    streak: { current: 0, best: 0, lastDay: null },
    ...overrides,
  };
}
