import { z } from 'zod';

import { formatCount } from '../../format';
import { countDaysBetween, getWeekStart } from '../../localDate';
import { formatWeekPoints } from '../formatFigures';
import { describeWeekTotals } from '../headline';
import { isAboveUsualRange } from '../trainingLoad';
import { defineTipRule } from './tipRule';

const MIN_INACTIVE_DAY_COUNT = 14;

export const ATTENDANCE_RULES = [
  defineTipRule({
    code: 'empty_week',
    // `emptyWeekCount` is null before the first workout.
    paramsSchema: z.object({ emptyWeekCount: z.int().nullable() }),
    matchWeek({ workouts, weekStart, priorStats: { lastWorkoutDate } }) {
      if (workouts.length > 0) return null;
      if (lastWorkoutDate === null) return { emptyWeekCount: null };
      return { emptyWeekCount: countDaysBetween(getWeekStart(lastWorkoutDate), weekStart) / 7 };
    },
    renderTip({ emptyWeekCount }, { priorEffortPoints }) {
      if (emptyWeekCount === null) {
        return {
          title: 'Start with ten minutes',
          text: 'Your first workout can be a small one. A 10-minute walk is enough to earn points and get a weekly target of your own.',
        };
      }
      if (emptyWeekCount === 1) {
        return {
          title: 'Pick it up with something short',
          text: `You earned ${formatWeekPoints(priorEffortPoints)} the week before, and one week off doesn’t undo that. A short, easy workout is enough to get going again.`,
        };
      }
      return {
        title: 'Ready when you are',
        text: `After ${emptyWeekCount} weeks off there’s nothing to make up. Ten easy minutes, on any day that suits you, is a good way back in.`,
      };
    },
  }),

  defineTipRule({
    code: 'first_week',
    paramsSchema: z.object({}),
    matchWeek: ({ priorStats }) => (priorStats.lastWorkoutDate === null ? {} : null),
    renderTip: (_, summary) => ({
      title: 'Your starting point',
      text: `You earned ${describeWeekTotals(summary)} in your first week. From here, your reports compare you only with yourself. Do the same again before you add more: that meets your first target with room to spare.`,
    }),
  }),

  defineTipRule({
    code: 'resumed_after_inactivity',
    caution: {
      isCleared: ({ workouts }) => workouts.length > 0,
      clearedText: 'You followed your first week back with a second.',
      unclearedText: 'Your return is on pause, and any day will do to restart it.',
      capsTargetAtWeekPoints: true,
    },
    paramsSchema: z.object({ inactiveDayCount: z.int() }),
    matchWeek({ workouts: [firstWorkout], priorStats: { lastWorkoutDate } }) {
      if (!firstWorkout || lastWorkoutDate === null) return null;
      const inactiveDayCount = countDaysBetween(lastWorkoutDate, firstWorkout.localDate) - 1;
      return inactiveDayCount >= MIN_INACTIVE_DAY_COUNT ? { inactiveDayCount } : null;
    },
    renderTip({ inactiveDayCount }, { effortPoints, loadStatus }) {
      const action = isAboveUsualRange(loadStatus)
        ? 'That’s a heavier load than before the break, so follow it with a lighter week.'
        : 'Starting again is the hard part. Hold this level for a week before you build on it.';
      return {
        title: 'Welcome back',
        text: `You earned ${formatWeekPoints(effortPoints)} after ${formatCount(inactiveDayCount, 'day')} away. ${action}`,
      };
    },
  }),
];
