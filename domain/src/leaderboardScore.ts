import { calculateEffortPoints } from './effort';
import { sumBy } from './math';
import type { Workout } from './schemas/workout';
import { isEstimated } from './workout/timeline';

// Estimated workouts count half. Whole-number weights keep scores integers, so ties are exact.
const MEASURED_WEIGHT = 2;
const ESTIMATED_WEIGHT = 1;

export function calculateLeaderboardScore(
  workouts: Pick<Workout, 'source' | 'effortSec'>[],
): number {
  return sumBy(
    workouts,
    (workout) => workout.effortSec * (isEstimated(workout) ? ESTIMATED_WEIGHT : MEASURED_WEIGHT),
  );
}

export function convertScoreToPoints(leaderboardScore: number): number {
  return calculateEffortPoints(leaderboardScore / MEASURED_WEIGHT);
}
