import { formatCount, formatNumber } from '../format';
import { formatWeekPoints } from './formatFigures';
import { isTargetMet, type TargetProgress } from './target';
import type { LoadStatus, ReportSummary } from '../schemas/insightReport';

/** Load and points can move in opposite directions, so no sentence speaks of the week's size. */
const LOAD_SENTENCES: Record<LoadStatus, string> = {
  below: 'An easier week, below your usual range.',
  within: 'A solid week, inside your usual range.',
  above: 'A harder week, above your usual range.',
  spike: 'A sharp jump, well above your usual range.',
};

const NEAR_MISS_FRACTION = 0.9;

type WeekStatus = Pick<ReportSummary, 'workouts' | 'loadStatus'>;

export function describeWeek({ workouts, loadStatus }: WeekStatus): string {
  if (workouts === 0) return 'A quiet week, with no workouts.';
  return loadStatus === null ? 'A week to build on.' : LOAD_SENTENCES[loadStatus];
}

/** Returns a phrase such as "206 points from 6 workouts". */
export function describeWeekTotals({ effortPoints, workouts }: ReportSummary): string {
  return `${formatWeekPoints(effortPoints)} from ${formatCount(workouts, 'workout')}`;
}

/** Returns null for a week without a target. A load spike is not celebrated. */
export function describeTargetResult(
  week: WeekStatus & TargetProgress,
): { text: string; isCelebrated: boolean } | null {
  if (week.target === null) return null;
  const isCelebrated = isTargetMet(week) && week.loadStatus !== 'spike';
  const result = isCelebrated ? 'You met' : describeTargetGap(week.effortPoints, week.target);
  return { text: `${result} your target of ${formatNumber(week.target)}`, isCelebrated };
}

function describeTargetGap(effortPoints: number, target: number): string {
  const points = Math.round(effortPoints);
  if (points === 0) return 'A break from';
  if (points === target) return 'Level with';
  if (points > target) return `${formatWeekPoints(points - target)} over`;
  return points >= NEAR_MISS_FRACTION * target
    ? `${formatWeekPoints(target - points)} short of`
    : `You reached ${formatNumber((100 * points) / target)}% of`;
}
