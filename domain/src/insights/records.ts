import { ACTIVITY_TYPES } from '../activity';
import { findMaxBy } from '../math';
import { hasDistance, type AnalyzedWorkout } from './workoutMetrics';
import type { CumulativeStats, PersonalRecord } from '../schemas/insightReport';
import { sumWorkouts } from '../workout/totals';

/** More than GPS adds to a repeated route, and visible at one decimal in kilometers and miles. */
const MIN_DISTANCE_MARGIN_M = 200;

type PersonalBests = Pick<CumulativeStats, 'bestWeekPoints' | 'bestDistancesM'>;

/** A record beats an earlier best, so the first week and the first workout of a type set none. */
export function listRecords(
  weekWorkouts: AnalyzedWorkout[],
  { bestWeekPoints, bestDistancesM }: PersonalBests,
): PersonalRecord[] {
  const records: PersonalRecord[] = [];
  const points = sumWholePoints(weekWorkouts);
  if (bestWeekPoints > 0 && points > bestWeekPoints) {
    records.push({ kind: 'week', points, priorBestPoints: bestWeekPoints });
  }
  for (const type of ACTIVITY_TYPES) {
    const priorBestDistanceM = bestDistancesM[type];
    const typeWorkouts = weekWorkouts
      .filter(hasDistance)
      .filter((workout) => workout.type === type);
    const farthestWorkout = findMaxBy(typeWorkouts, (workout) => workout.distanceM);
    if (!farthestWorkout || priorBestDistanceM === undefined) continue;
    const { id: workoutId, localDate, distanceM } = farthestWorkout;
    if (distanceM >= priorBestDistanceM + MIN_DISTANCE_MARGIN_M) {
      records.push({ kind: 'distance', workoutId, type, localDate, distanceM, priorBestDistanceM });
    }
  }
  return records;
}

export function updatePersonalBests(
  weekWorkouts: AnalyzedWorkout[],
  priorBests: PersonalBests,
): PersonalBests {
  const bestDistancesM = { ...priorBests.bestDistancesM };
  for (const { type, distanceM } of weekWorkouts.filter(hasDistance)) {
    bestDistancesM[type] = Math.max(bestDistancesM[type] ?? 0, distanceM);
  }
  return {
    bestWeekPoints: Math.max(priorBests.bestWeekPoints, sumWholePoints(weekWorkouts)),
    bestDistancesM,
  };
}

function sumWholePoints(workouts: AnalyzedWorkout[]): number {
  return Math.round(sumWorkouts(workouts).effortPoints);
}
