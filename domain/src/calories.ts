import type { ActivityType } from './activity';
import type { WorkoutProfile } from './schemas/profile';

const KJ_PER_KCAL = 4.184;
const RESTING_MET = 1;

/** MET at effort 30, 60 and 90, after the Compendium of Physical Activities, except `other`. */
const MET_BY_ACTIVITY: Record<ActivityType, [number, number, number]> = {
  run: [6.5, 9.3, 14.8],
  walk: [2.8, 3.8, 5.5],
  cycle: [4, 8, 12],
  hike: [3.8, 5.3, 7.8],
  strength: [3.5, 5, 6],
  hiit: [7, 7, 11],
  other: [3.5, 6, 9],
};

/** Returns kcal for one second at `hr`: at least 1 MET, which also applies when `hr` is null. */
export function calculateCaloriesPerSecond(hr: number | null, profile: WorkoutProfile): number {
  const restingCalories = (RESTING_MET * profile.weightKg) / 3600;
  if (hr === null) return restingCalories;
  return Math.max(restingCalories, calculateKjPerMinute(hr, profile) / KJ_PER_KCAL / 60);
}

/** Returns kcal for a workout without heart rate: MET × kg × hours. */
export function estimateCalories(workout: {
  type: ActivityType;
  effort: number;
  durationSec: number;
  weightKg: number;
}): number {
  return getMet(workout.type, workout.effort) * workout.weightKg * (workout.durationSec / 3600);
}

/** Keytel et al. (2005). */
function calculateKjPerMinute(hr: number, { sex, weightKg, age }: WorkoutProfile): number {
  const male = -55.0969 + 0.6309 * hr + 0.1988 * weightKg + 0.2017 * age;
  const female = -20.4022 + 0.4472 * hr - 0.1263 * weightKg + 0.074 * age;
  return { male, female, unspecified: (male + female) / 2 }[sex];
}

function getMet(type: ActivityType, effort: number): number {
  const [metAt30, metAt60, metAt90] = MET_BY_ACTIVITY[type];
  if (effort <= 30) return interpolateLinearly(RESTING_MET, metAt30, effort / 30);
  if (effort <= 60) return interpolateLinearly(metAt30, metAt60, (effort - 30) / 30);
  if (effort <= 90) return interpolateLinearly(metAt60, metAt90, (effort - 60) / 30);
  return metAt90;
}

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
