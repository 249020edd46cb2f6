import { z } from 'zod';

import { formatNumber, joinQuantity } from '../../format';
import type { FollowUp, GuidelineProgress } from '../../schemas/insightReport';
import { describePaceChange } from '../changes';
import { calculateCoverage, isSensorCoverageLow } from '../coverage';
import { formatLoadRatio, formatReportPace, formatWeekPoints } from '../formatFigures';
import { calculateGuidelineProgress, isGuidelineMet } from '../guideline';
import { classifyPaceChange } from '../paceTrend';
import { isTargetMet } from '../target';
import { isAboveUsualRange } from '../trainingLoad';
import { filterByWeeks } from '../weeks';
import type { AnalyzedWorkout } from '../workoutMetrics';
import { describeNextStep } from './nextStep';
import { defineTipRule } from './tipRule';

const MIN_TARGET_STREAK = 3;

export const PROGRESS_RULES = [
  defineTipRule({
    code: 'pace_improved',
    cooldownReportCount: 4,
    paramsSchema: z.object({
      effort: z.int(),
      paceSecPerKm: z.number(),
      priorPaceSecPerKm: z.number(),
    }),
    matchWeek({ weekStart, paceTrend, followUp }) {
      if (!paceTrend || isCautionUncleared(followUp)) return null;
      const { effort, runs, paceSecPerKm, priorPaceSecPerKm } = paceTrend;
      if (filterByWeeks(runs, weekStart).length === 0) return null;
      if (paceSecPerKm === null || priorPaceSecPerKm === null) return null;
      const isFaster = classifyPaceChange(paceSecPerKm, priorPaceSecPerKm) === 'faster';
      return isFaster ? { effort, paceSecPerKm, priorPaceSecPerKm } : null;
    },
    renderTip: ({ effort, paceSecPerKm, priorPaceSecPerKm }, _, units) => ({
      title: 'Faster at the same effort',
      text: `You now run ${joinQuantity(formatReportPace(paceSecPerKm, units))} at effort ${effort}, ${describePaceChange(paceSecPerKm, priorPaceSecPerKm, units)}. Your routine is working, so keep it.`,
    }),
  }),

  defineTipRule({
    code: 'low_load_ratio',
    cooldownReportCount: 2,
    paramsSchema: z.object({ loadRatio: z.number() }),
    matchWeek({ workouts, load: { loadStatus, loadRatio }, totals, target, priorSummary }) {
      if (loadStatus !== 'below' || loadRatio === null || !priorSummary) return null;
      if (isSensorCoverageLow(calculateCoverage(workouts))) return null;
      const isFirstMiss = isTargetMet(priorSummary) && !isTargetMet({ ...totals, target });
      return isFirstMiss ? { loadRatio } : null;
    },
    renderTip: ({ loadRatio }) => ({
      title: 'Count it as recovery',
      text: `Your training load was ${formatLoadRatio(loadRatio)} your usual, after a week on target. A lighter week lets earlier work sink in. Once you feel fresh, work your way back to your target.`,
    }),
  }),

  defineTipRule({
    code: 'guideline_shortfall',
    cooldownReportCount: 8,
    paramsSchema: z.object({ activeMinutes: z.int(), goalMinutes: z.int() }),
    matchWeek({ workouts, priorWeekWorkouts, followUp, load }) {
      if (followUp || isAboveUsualRange(load.loadStatus)) return null;
      const shortfall = findActiveMinutesShortfall(workouts);
      if (!shortfall || !findActiveMinutesShortfall(priorWeekWorkouts)) return null;
      return { activeMinutes: shortfall.value, goalMinutes: shortfall.goal };
    },
    renderTip({ activeMinutes, goalMinutes }) {
      // Another workout at the same effort would add no active minutes.
      if (activeMinutes === 0) {
        return {
          title: 'Try ten livelier minutes',
          text: `Your workouts were gentler than the effort that counts toward the ${goalMinutes} active minutes recommended each week. In your next one, spend ten minutes at a pace that deepens your breathing.`,
        };
      }
      return {
        title: 'Room for one more',
        text: `You reached ${activeMinutes} of the ${goalMinutes} active minutes recommended each week, and every one of them counts. Add one short workout at your usual effort: 15 minutes is plenty.`,
      };
    },
  }),

  defineTipRule({
    code: 'target_streak',
    cooldownReportCount: 2,
    paramsSchema: z.object({ targetStreak: z.int(), target: z.int() }),
    matchWeek({ cumulativeStats: { targetStreak }, target, load, followUp }) {
      if (isAboveUsualRange(load.loadStatus) || isCautionUncleared(followUp)) return null;
      return target !== null && targetStreak >= MIN_TARGET_STREAK ? { targetStreak, target } : null;
    },
    renderTip: ({ targetStreak, target }, summary) => ({
      title: `${targetStreak} weeks on target`,
      text: `With ${formatWeekPoints(summary.effortPoints)} against a target of ${formatNumber(target)}, you’ve now met it ${targetStreak} weeks in a row. That’s a routine worth keeping. ${describeNextStep(summary)}`,
    }),
  }),
];

/** Advice to keep the routine would contradict a follow-up line that says a caution still applies. */
function isCautionUncleared(followUp: FollowUp | null): boolean {
  return followUp !== null && !followUp.isCleared;
}

function findActiveMinutesShortfall(weekWorkouts: AnalyzedWorkout[]): GuidelineProgress | null {
  if (isSensorCoverageLow(calculateCoverage(weekWorkouts))) return null;
  const progress = calculateGuidelineProgress(weekWorkouts);
  if (!progress || progress.kind === 'strengthDays') return null;
  return isGuidelineMet(progress) ? null : progress;
}
