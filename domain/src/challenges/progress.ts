import { SECOND_MS } from '../clock';
import type { LocalDate } from '../localDate';
import { calculateSum } from '../math';
import type { ChallengeGoal } from '../schemas/challenge';
import type { Timeline } from '../schemas/timeline';
import type { Workout } from '../schemas/workout';
import { isEstimated } from '../workout/timeline';
import { getZone, ZONES } from '../zones';

export interface ChallengeProgress {
  progressSec: number;
  completedAt: string | null;
  completedDate: LocalDate | null;
}

export const NO_PROGRESS: ChallengeProgress = {
  progressSec: 0,
  completedAt: null,
  completedDate: null,
};

/** Counts the seconds at or above `minEffort` that start inside the window, by wall-clock time. */
export function countQualifyingSeconds(
  goal: ChallengeGoal,
  { startedAt }: Workout,
  { samples, pauses }: Timeline,
): number {
  const pauseSecByT = new Map<number, number>();
  for (const { t, durationSec } of pauses) {
    pauseSecByT.set(t, (pauseSecByT.get(t) ?? 0) + durationSec);
  }

  const windowStart = Date.parse(goal.startsAt);
  const windowEnd = Date.parse(goal.endsAt);
  let sampleTime = Date.parse(startedAt);
  let qualifyingSec = 0;
  for (const { t, effort } of samples) {
    sampleTime += (pauseSecByT.get(t) ?? 0) * SECOND_MS;
    const isInWindow = sampleTime >= windowStart && sampleTime < windowEnd;
    if (isInWindow && effort !== null && effort >= goal.minEffort) qualifyingSec += 1;
    sampleTime += SECOND_MS;
  }
  return qualifyingSec;
}

/** Returns the result of `countQualifyingSeconds`, or null when it cannot be known without samples. */
export function countQualifyingSecondsFromSummary(
  goal: ChallengeGoal,
  workout: Workout,
): number | null {
  if (workout.maxEffort < goal.minEffort) return 0;
  const isInsideWindow =
    Date.parse(workout.startedAt) >= Date.parse(goal.startsAt) &&
    Date.parse(workout.endedAt) <= Date.parse(goal.endsAt);
  if (!isInsideWindow) return null;
  if (isEstimated(workout)) return workout.durationSec;
  const zone = getZone(goal.minEffort);
  const isZoneBoundary = goal.minEffort === ZONES[zone].minEffort;
  return isZoneBoundary ? calculateSum(workout.zoneSec.slice(zone - 1)) : null;
}

/** Adds the `qualifyingSec` of `workout`, which dates the completion if it reaches the target. */
export function addWorkoutProgress(
  progress: ChallengeProgress,
  { targetMinutes }: ChallengeGoal,
  workout: Workout,
  qualifyingSec: number,
): ChallengeProgress {
  const progressSec = progress.progressSec + qualifyingSec;
  return progress.completedAt === null && progressSec >= targetMinutes * 60
    ? { progressSec, completedAt: workout.endedAt, completedDate: workout.localDate }
    : { ...progress, progressSec };
}
