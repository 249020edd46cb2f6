import type { BodyProfile, WorkoutProfile } from './schemas/profile';

/** Tanaka, Monahan and Seals (2001). */
export function estimateMaxHr(age: number): number {
  return Math.round((2080 - 7 * age) / 10);
}

/** Returns the values that a workout recorded in `currentYear` stores and is scored with. */
export function buildWorkoutProfile(profile: BodyProfile, currentYear: number): WorkoutProfile {
  const age = currentYear - profile.birthYear;
  return {
    age,
    sex: profile.sex,
    weightKg: profile.weightKg,
    restingHr: profile.restingHr,
    maxHr: profile.maxHr ?? estimateMaxHr(age),
  };
}
