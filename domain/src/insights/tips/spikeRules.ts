import { z } from 'zod';

import { formatNumber } from '../../format';
import { addDays, getWeekdayName } from '../../localDate';
import { findMaxBy } from '../../math';
import { localDateSchema } from '../../schemas/common';
import {
  formatLoadRatio,
  formatReportDistance,
  formatWeekPoints,
  roundReportDistance,
} from '../formatFigures';
import { averageActiveWeeks } from '../trainingLoad';
import type { WeekAnalysis } from '../weekAnalysis';
import { addWeeks } from '../weeks';
import { hasDistance, type AnalyzedWorkout, type WorkoutWithDistance } from '../workoutMetrics';
import { defineTipRule } from './tipRule';

const LONG_RUN = { lookbackDayCount: 30, minRunCount: 4, minRatio: 1.2, minIncreaseM: 1000 };

const longRunSpikeSchema = z.object({
  localDate: localDateSchema,
  distanceM: z.number(),
  priorLongestM: z.number(),
});
type LongRunSpike = z.infer<typeof longRunSpikeSchema>;

export const SPIKE_RULES = [
  defineTipRule({
    code: 'long_run_spike',
    caution: {
      isCleared: (week) => findLongRunSpike(week) === null,
      clearedText: 'There was no new jump in run distance.',
      unclearedText: 'Your longest run took another big step up.',
    },
    paramsSchema: longRunSpikeSchema,
    matchWeek: findLongRunSpike,
    renderTip({ localDate, distanceM, priorLongestM }, _, units) {
      const ratio =
        roundReportDistance(distanceM, units) / roundReportDistance(priorLongestM, units);
      return {
        title: 'Ease into the long run',
        text: `${getWeekdayName(localDate)}’s ${formatReportDistance(distanceM, units)} was ${formatNumber(100 * (ratio - 1))}% beyond your longest run of the month before. Keep the next one at or below ${formatReportDistance(priorLongestM, units)} while your legs catch up.`,
      };
    },
  }),

  defineTipRule({
    code: 'load_spike',
    caution: {
      isCleared: ({ load }) => load.loadStatus !== 'spike',
      clearedText: 'Your load is no longer far above your usual.',
      unclearedText: 'Your load is still well above your usual.',
    },
    paramsSchema: z.object({ loadRatio: z.number(), baselinePoints: z.number() }),
    matchWeek({ load: { loadStatus, loadRatio }, recentWorkouts, weekStart }) {
      if (loadStatus !== 'spike' || loadRatio === null) return null;
      const baseline = averageActiveWeeks(recentWorkouts, addWeeks(weekStart, -1));
      return baseline && { loadRatio, baselinePoints: baseline.effortPoints };
    },
    renderTip: ({ loadRatio, baselinePoints }, { effortPoints }) => ({
      title: 'Time for an easier week',
      text: `Your training load was ${formatLoadRatio(loadRatio)} your usual, with ${formatWeekPoints(effortPoints)} against a recent average of ${formatNumber(baselinePoints)}. Fitness grows while you recover, so ease off for a week.`,
    }),
  }),
];

function findLongRunSpike({ workouts, recentWorkouts }: WeekAnalysis): LongRunSpike | null {
  const recentRuns = filterRuns(recentWorkouts);
  const spikes = filterRuns(workouts).flatMap((run) => compareLongRun(run, recentRuns) ?? []);
  return findMaxBy(spikes, (spike) => spike.distanceM);
}

/** Returns null unless the run is much longer than every run of the month before its date. */
function compareLongRun(
  { localDate, distanceM }: WorkoutWithDistance,
  recentRuns: WorkoutWithDistance[],
): LongRunSpike | null {
  const startDate = addDays(localDate, -LONG_RUN.lookbackDayCount);
  const priorDistancesM = recentRuns
    .filter((run) => run.localDate >= startDate && run.localDate < localDate)
    .map((run) => run.distanceM);
  if (priorDistancesM.length < LONG_RUN.minRunCount) return null;

  const priorLongestM = Math.max(...priorDistancesM);
  const isSpike =
    distanceM / priorLongestM >= LONG_RUN.minRatio &&
    distanceM - priorLongestM >= LONG_RUN.minIncreaseM;
  return isSpike ? { localDate, distanceM, priorLongestM } : null;
}

function filterRuns(workouts: AnalyzedWorkout[]): WorkoutWithDistance[] {
  return workouts.filter(hasDistance).filter((workout) => workout.type === 'run');
}
