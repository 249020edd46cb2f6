import { z } from 'zod';

import { ACTIVITIES } from '../../activity';
import { calculateEffortPoints } from '../../effort';
import { formatCount, formatNumber, formatPoints } from '../../format';
import { getWeekdayName, WEEKDAY_NAMES } from '../../localDate';
import { findMaxBy } from '../../math';
import {
  personalRecordSchema,
  reportWorkoutSchema,
  type PersonalRecord,
  type ReportSummary,
} from '../../schemas/insightReport';
import type { Units } from '../../units';
import { countActiveDays } from '../days';
import { formatReportDistance, formatWeekPoints } from '../formatFigures';
import { getRecordTitle } from '../highlights';
import { hasDistance } from '../workoutMetrics';
import { describeNextStep } from './nextStep';
import { defineTipRule, type Tip } from './tipRule';

const paramsSchema = z.object({
  record: personalRecordSchema.nullable(),
  topWorkout: reportWorkoutSchema.pick({
    type: true,
    localDate: true,
    distanceM: true,
    effortPoints: true,
  }),
  /** How many workouts have the points of `topWorkout`. */
  topWorkoutCount: z.int(),
  activeWeekStreak: z.int(),
  activeDayCount: z.int(),
  priorActiveDayCount: z.int(),
});
type Params = z.infer<typeof paramsSchema>;

export const WEEK_SUMMARY_RULE = defineTipRule({
  code: 'week_summary',
  paramsSchema,
  matchWeek({ workouts, priorWeekWorkouts, records, cumulativeStats }) {
    const topWorkout = findMaxBy(workouts, (workout) => workout.effortSec);
    if (!topWorkout) return null;
    const { type, localDate, effortSec } = topWorkout;
    const distanceM = hasDistance(topWorkout) ? topWorkout.distanceM : null;
    return {
      record: records[0] ?? null,
      topWorkout: { type, localDate, distanceM, effortPoints: calculateEffortPoints(effortSec) },
      topWorkoutCount: workouts.filter((workout) => workout.effortSec === effortSec).length,
      activeWeekStreak: cumulativeStats.activeWeekStreak,
      activeDayCount: countActiveDays(workouts),
      priorActiveDayCount: countActiveDays(priorWeekWorkouts),
    };
  },
  renderTip(params, summary, units) {
    const { title, text } = params.record
      ? describeRecord(params.record, units)
      : describeTopWorkout(params, summary, units);
    return { title, text: `${text} ${describeConsistency(params)} ${describeNextStep(summary)}` };
  },
});

function describeRecord(record: PersonalRecord, units: Units): Tip {
  const text =
    record.kind === 'week'
      ? `Your ${formatWeekPoints(record.points)} beat your previous best of ${formatNumber(record.priorBestPoints)}.`
      : `${getWeekdayName(record.localDate)}’s ${formatReportDistance(record.distanceM, units)} beat your previous best of ${formatReportDistance(record.priorBestDistanceM, units)}.`;
  return { title: getRecordTitle(record), text };
}

function describeTopWorkout(
  { topWorkout, topWorkoutCount }: Params,
  { workouts: workoutCount, effortPoints }: ReportSummary,
  units: Units,
): Tip {
  const weekday = getWeekdayName(topWorkout.localDate);
  const { noun } = ACTIVITIES[topWorkout.type];
  const name = `${weekday}’s ${noun}`;
  const points = `${formatPoints(topWorkout.effortPoints)} points`;

  if (workoutCount === 1) {
    return {
      title: 'One workout counts',
      text: `${name} earned ${formatWeekPoints(effortPoints)}.`,
    };
  }
  if (topWorkoutCount > 1) {
    const count = topWorkoutCount === workoutCount ? workoutCount : `top ${topWorkoutCount}`;
    return {
      title: 'An evenly spread week',
      text: `Your ${count} workouts earned ${points} each.`,
    };
  }
  const sharePct = formatNumber((100 * topWorkout.effortPoints) / effortPoints);
  const distance =
    topWorkout.distanceM === null ? '' : `${formatReportDistance(topWorkout.distanceM, units)} `;
  return {
    title: `Led by ${weekday}’s ${distance}${noun}`,
    text: `${name} earned ${points}, about ${sharePct}% of the week’s total.`,
  };
}

/** Alternates between two comparisons, so that identical weeks never read the same in a row. */
function describeConsistency(params: Params): string {
  const { activeWeekStreak, activeDayCount, priorActiveDayCount } = params;
  if (priorActiveDayCount === 0) return 'It’s good to see you back after a week off.';
  if (activeWeekStreak % 2 === 0) return `You’ve now trained ${activeWeekStreak} weeks in a row.`;
  if (activeDayCount === WEEKDAY_NAMES.length) return 'You trained every day, without a rest day.';

  const activeDays = `You trained on ${formatCount(activeDayCount, 'day')}`;
  if (activeDayCount === priorActiveDayCount) return `${activeDays}, as you did the week before.`;
  const comparison = activeDayCount > priorActiveDayCount ? 'up from' : 'against';
  return `${activeDays}, ${comparison} ${priorActiveDayCount} the week before.`;
}
