import { sumBy } from '../math';
import { countActiveDays } from './days';
import type { AnalyzedWorkout } from './workoutMetrics';
import type { GuidelineProgress } from '../schemas/insightReport';
import { sumWorkouts } from '../workout/totals';

const ADULT_AGE = 18;

/** Per week, from the World Health Organization's guidelines on physical activity. */
const GOALS = { activeMinutes: 150, youthActiveMinutes: 420, strengthDays: 2 };

/** Returns null for a week without workouts. */
export function calculateGuidelineProgress(
  weekWorkouts: AnalyzedWorkout[],
): GuidelineProgress | null {
  const lastWorkout = weekWorkouts.at(-1);
  if (!lastWorkout) return null;

  const strengthWorkouts = weekWorkouts.filter((workout) => workout.type === 'strength');
  if (sumWorkouts(strengthWorkouts).durationSec > sumWorkouts(weekWorkouts).durationSec / 2) {
    return buildProgress('strengthDays', countActiveDays(strengthWorkouts));
  }

  const moderateMinutes = sumBy(weekWorkouts, (workout) => workout.moderateSec) / 60;
  const vigorousMinutes = sumBy(weekWorkouts, (workout) => workout.vigorousSec) / 60;
  return lastWorkout.profile.age < ADULT_AGE
    ? buildProgress('youthActiveMinutes', moderateMinutes + vigorousMinutes)
    : buildProgress('activeMinutes', moderateMinutes + 2 * vigorousMinutes);
}

export function isGuidelineMet({ value, goal }: GuidelineProgress): boolean {
  return value >= goal;
}

function buildProgress(kind: GuidelineProgress['kind'], value: number): GuidelineProgress {
  return { kind, value: Math.round(value), goal: GOALS[kind] };
}
