import { z } from 'zod';

import type { ActivityType } from '../../activity';
import { formatDuration, formatNumber } from '../../format';
import { addDays, getWeekdayName, type LocalDate } from '../../localDate';
import { calculateSum } from '../../math';
import { localDateSchema } from '../../schemas/common';
import { isEstimated } from '../../workout/timeline';
import { sumWorkouts } from '../../workout/totals';
import { buildReportDay, sumHighIntensitySec } from '../days';
import type { WeekAnalysis } from '../weekAnalysis';
import { defineTipRule } from './tipRule';

const ENDURANCE_TYPES: ActivityType[] = ['run', 'walk', 'cycle', 'hike'];
const MIN_ENDURANCE_SEC = 90 * 60;
const MAX_HIGH_INTENSITY_FRACTION = 0.3;

const enduranceTimeSchema = z.object({ measuredSec: z.int(), highIntensitySec: z.int() });
type EnduranceTime = z.infer<typeof enduranceTimeSchema>;

export const INTENSITY_RULES = [
  defineTipRule({
    code: 'consecutive_hard_days',
    cooldownReportCount: 8,
    caution: {
      isCleared: (week) => findSecondHardDate(week) === null,
      clearedText: 'You had no hard days back to back.',
      unclearedText: 'Two hard days fell back to back again.',
    },
    paramsSchema: z.object({ secondDate: localDateSchema, highIntensitySec: z.int() }),
    matchWeek(week) {
      const secondDate = findSecondHardDate(week);
      if (secondDate === null) return null;
      const dates = [addDays(secondDate, -1), secondDate];
      const workouts = week.recentWorkouts.filter(({ localDate }) => dates.includes(localDate));
      return { secondDate, highIntensitySec: sumHighIntensitySec(sumWorkouts(workouts).zoneSec) };
    },
    renderTip({ secondDate, highIntensitySec }, { weekStart }) {
      const dayNames =
        secondDate === weekStart
          ? 'Monday and the Sunday before it'
          : `${getWeekdayName(addDays(secondDate, -1))} and ${getWeekdayName(secondDate)}`;
      return {
        title: 'Space out your hard days',
        text: `${dayNames} were both hard days, with ${formatDuration(highIntensitySec)} in zones 4 and 5 altogether. Put an easy day between the next two, and you’ll get more from each.`,
      };
    },
  }),

  defineTipRule({
    code: 'high_intensity_ratio',
    cooldownReportCount: 8,
    caution: {
      isCleared: (week) => !isIntensityHigh(measureEnduranceTime(week)),
      clearedText: 'Zones 4 and 5 no longer take a large share of your measured cardio.',
      unclearedText: 'Zones 4 and 5 still take a large share of your measured cardio.',
    },
    paramsSchema: enduranceTimeSchema,
    matchWeek(week) {
      const time = measureEnduranceTime(week);
      return time.measuredSec >= MIN_ENDURANCE_SEC && isIntensityHigh(time) ? time : null;
    },
    renderTip: ({ measuredSec, highIntensitySec }) => ({
      title: 'Make one workout easy',
      text: `You spent ${formatNumber((100 * highIntensitySec) / measuredSec)}% of your measured cardio time in zones 4 and 5, where many endurance plans aim for about 20%. Slow one of your hard workouts down until you can chat.`,
    }),
  }),
];

/** Returns the week's first hard day that follows another, which can be the Sunday before. */
function findSecondHardDate({ days, recentWorkouts }: WeekAnalysis): LocalDate | null {
  const secondDay = days.find(
    (day) => day.isHard && buildReportDay(recentWorkouts, addDays(day.localDate, -1)).isHard,
  );
  return secondDay?.localDate ?? null;
}

function measureEnduranceTime({ workouts }: WeekAnalysis): EnduranceTime {
  const { zoneSec } = sumWorkouts(
    workouts.filter((workout) => ENDURANCE_TYPES.includes(workout.type) && !isEstimated(workout)),
  );
  return { measuredSec: calculateSum(zoneSec), highIntensitySec: sumHighIntensitySec(zoneSec) };
}

function isIntensityHigh({ measuredSec, highIntensitySec }: EnduranceTime): boolean {
  return highIntensitySec > MAX_HIGH_INTENSITY_FRACTION * measuredSec;
}
