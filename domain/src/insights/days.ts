import { calculateEffortPoints } from '../effort';
import { formatCount } from '../format';
import { listWeekDates, type LocalDate } from '../localDate';
import { sumBy } from '../math';
import type { ReportDay } from '../schemas/insightReport';
import { sumWorkouts } from '../workout/totals';
import { buildZoneValues, getZoneValue, type ZoneValues } from '../zones';
import type { AnalyzedWorkout } from './workoutMetrics';

const HARD_DAY_ZONE_5_SEC = 10 * 60;
const HARD_DAY_HIGH_INTENSITY_SEC = 30 * 60;

export function listReportDays(workouts: AnalyzedWorkout[], weekStart: LocalDate): ReportDay[] {
  return listWeekDates(weekStart).map((localDate) => buildReportDay(workouts, localDate));
}

export function buildReportDay(workouts: AnalyzedWorkout[], localDate: LocalDate): ReportDay {
  const dayWorkouts = workouts.filter((workout) => workout.localDate === localDate);
  const { workoutCount, effortPoints, zoneSec } = sumWorkouts(dayWorkouts);
  return {
    localDate,
    workoutCount,
    effortPoints,
    zonePoints: buildZoneValues((zone) =>
      calculateEffortPoints(
        sumBy(dayWorkouts, (workout) => getZoneValue(workout.zoneEffortSec, zone)),
      ),
    ),
    isHard:
      getZoneValue(zoneSec, 5) >= HARD_DAY_ZONE_5_SEC ||
      sumHighIntensitySec(zoneSec) >= HARD_DAY_HIGH_INTENSITY_SEC,
  };
}

/** Returns the time in zones 4 and 5. */
export function sumHighIntensitySec(zoneSec: ZoneValues): number {
  return getZoneValue(zoneSec, 4) + getZoneValue(zoneSec, 5);
}

/** Formats as "1 rest day · 2 hard days". */
export function formatDayCounts(days: ReportDay[]): string {
  const restDayCount = days.filter((day) => day.workoutCount === 0).length;
  const hardDayCount = days.filter((day) => day.isHard).length;
  const restDays = restDayCount === 0 ? 'No rest day' : formatCount(restDayCount, 'rest day');
  return hardDayCount === 0 ? restDays : `${restDays} · ${formatCount(hardDayCount, 'hard day')}`;
}

export function countActiveDays(workouts: AnalyzedWorkout[]): number {
  return new Set(workouts.map((workout) => workout.localDate)).size;
}
