import { formatCount } from '../../format';
import type { ReportSummary } from '../../schemas/insightReport';
import { formatWeekPoints } from '../formatFigures';
import { isAboveUsualRange } from '../trainingLoad';

const MINUTE_STEP = 5;

/** Returns a sentence that says what next week's target takes, compared with this week. */
export function describeNextStep(summary: ReportSummary): string {
  const { effortPoints, minutes, target, nextTarget, loadStatus } = summary;
  if (nextTarget === null) throw new Error('nextTarget must not be null in a week with a workout');
  const targetPoints = formatWeekPoints(nextTarget);
  const points = Math.round(effortPoints);

  // A week far below the target says little about the effort of a normal one.
  if (points < nextTarget / 2) return `Next week, build back toward ${targetPoints}.`;
  if (points < nextTarget) {
    const extraMinutes = (minutes * (nextTarget - points)) / points;
    const roundedMinutes = MINUTE_STEP * Math.ceil(extraMinutes / MINUTE_STEP);
    return `Your next target of ${targetPoints} takes about ${formatCount(roundedMinutes, 'more minute')} at the same effort.`;
  }
  if (isAboveUsualRange(loadStatus)) {
    return `There’s no need to match this week: ${targetPoints} will do for the next.`;
  }
  return target !== null && nextTarget < target
    ? `Your target eases to ${targetPoints}, so the same again will meet it.`
    : `Another week like this one will meet your next target of ${targetPoints}.`;
}
