import { ACTIVITIES } from '@exerta/domain/activity';
import {
  formatDistance,
  formatElapsedTime,
  formatElevation,
  formatNumber,
  formatPaceOrSpeed,
  formatPoints,
  MISSING_VALUE,
} from '@exerta/domain/format';
import { measuresDistance } from '@exerta/domain/recording/setup';
import type { Units } from '@exerta/domain/units';

import type { StatProps } from '@/components/ui/Stat';
import { formatTimeOfDay } from '@/helper/dates';
import { expectsHeartRate, type LiveWorkout } from '@/recording/liveWorkout';

const MAX_STAT_COUNT = 6;
const MISSING_FIGURE = { value: MISSING_VALUE };

/** Returns the figures that this workout can measure. Averages and times fill any remaining space. */
export function buildLiveStats(workout: LiveWorkout, units: Units): StatProps[] {
  const { setup, figures } = workout;
  const { distanceM, steps, elevGainM, lastLapSec } = figures;
  const hasDistance = measuresDistance(setup);
  const hasEffort = expectsHeartRate(workout);
  const average = formatPaceOrSpeed(setup.type, figures.avgSpeedMps, units);
  const [startTime = '', dayPeriod] = formatTimeOfDay(setup.startTimeMs).split(' ');

  const stats: (StatProps | false)[] = [
    hasDistance && {
      label: 'Distance',
      ...(distanceM === null ? MISSING_FIGURE : formatDistance(distanceM, units)),
    },
    hasDistance && formatPaceOrSpeed(setup.type, figures.speedMps, units),
    hasEffort && { label: 'Points', value: formatPoints(figures.effortPoints) },
    ACTIVITIES[setup.type].isOnFoot && {
      label: 'Steps',
      value: steps === null ? MISSING_VALUE : formatNumber(steps),
    },
    !setup.indoor && {
      label: 'Climb',
      ...(elevGainM === null ? MISSING_FIGURE : formatElevation(elevGainM, units)),
    },
    hasEffort && { label: 'Calories', value: formatNumber(figures.calories) },
    hasDistance && { ...average, label: `Avg ${average.label.toLowerCase()}` },
    { label: `Lap ${figures.lapNumber}`, value: formatElapsedTime(figures.lapDurationSec) },
    !hasEffort && {
      label: 'Last lap',
      value: lastLapSec === null ? MISSING_VALUE : formatElapsedTime(lastLapSec),
    },
    !hasEffort && { label: 'Started', value: startTime, unit: dayPeriod },
  ];
  return stats
    .filter((stat) => stat !== false)
    .slice(0, MAX_STAT_COUNT)
    .map((stat) => ({ ...stat, isTabular: true }));
}
