import { calculateEffortPoints } from './effort';
import { sumBy } from './math';
import type { Workout } from './schemas/workout';
import { isEstimated } from './workout/timeline';

// Estimated workouts count half. Whole-number weights keep scores integers, so ties are exact.
const MEASURED_WEIGHT = 2;
const ESTIMATED_WEIGHT = 1;

type ScoredWorkout = Pick<Workout, 'source' | 'effortSec'>;

export function calculateLeaderboardScore(workouts: ScoredWorkout[]): number {
  return sumBy(
    workouts,
    (workout) => workout.effortSec * (isEstimated(workout) ? ESTIMATED_WEIGHT : MEASURED_WEIGHT),
  );
}

export function convertScoreToPoints(leaderboardScore: number): number {
  return calculateEffortPoints(leaderboardScore / MEASURED_WEIGHT);
}

export interface PointsComparison {
  /** The day's points in full, as Home shows them. */
  earnedPoints: number;
  /** The day's points with estimated workouts at half. */
  leaderboardPoints: number;
  /** False while the server has ranked other workouts than the phone holds. */
  isSynced: boolean;
}

/** Compares one day's `workouts` on the phone with the `rankedPoints` that the server reports. */
export function comparePoints(workouts: ScoredWorkout[], rankedPoints: number): PointsComparison {
  const leaderboardPoints = convertScoreToPoints(calculateLeaderboardScore(workouts));
  return {
    earnedPoints: calculateEffortPoints(sumBy(workouts, (workout) => workout.effortSec)),
    leaderboardPoints,
    isSynced: leaderboardPoints === rankedPoints,
  };
}
