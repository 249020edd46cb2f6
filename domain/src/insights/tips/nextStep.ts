import { formatCount } from '../../format';
import { calculateSum } from '../../math';
import type { ReportSummary } from '../../schemas/insightReport';
import { formatWeekPoints } from '../formatFigures';
import { isAboveUsualRange } from '../trainingLoad';

const MINUTE_STEP = 5;

/** Returns a sentence that says what `nextTarget` takes, compared with the reported week. */
export function describeNextStep(summary: ReportSummary): string {
  const { effortPoints, zoneSec, target, nextTarget, loadStatus } = summary;
  if (nextTarget === null) throw new Error('nextTarget must not be null in a week with a workout');
  const targetPoints = formatWeekPoints(nextTarget);
  const points = Math.round(effortPoints);

  if (isAboveUsualRange(loadStatus)) {
    return points > nextTarget
      ? `There’s no need to repeat that load: your next target is ${targetPoints}.`
      : `Reach your next target of ${targetPoints} at an easier effort.`;
  }
  // A week far below the target says little about the effort of a normal one.
  if (points < nextTarget / 2) return `Build back toward ${targetPoints}, one workout at a time.`;
  if (points < nextTarget) {
    const minutesPerPoint = calculateSum(zoneSec) / 60 / points;
    const extraMinutes = minutesPerPoint * (nextTarget - points);
    const roundedMinutes = MINUTE_STEP * Math.ceil(extraMinutes / MINUTE_STEP);
    return `Your next target of ${targetPoints} takes about ${formatCount(roundedMinutes, 'more minute')} at the same effort.`;
  }
  return target !== null && nextTarget < target
    ? `Your target eases to ${targetPoints}, so the same again will meet it.`
    : `Another week like this one will meet your next target of ${targetPoints}.`;
}
