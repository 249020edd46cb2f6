import { z } from 'zod';

import { formatDuration } from '../../format';
import { getWeekdayName } from '../../localDate';
import { findMaxBy } from '../../math';
import { localDateSchema } from '../../schemas/common';
import { calculateCoverage, isSensorCoverageLow } from '../coverage';
import { MAX_HR_EXCESS_SEC } from '../workoutMetrics';
import { defineTipRule } from './tipRule';

export const SENSOR_RULES = [
  defineTipRule({
    code: 'max_hr_exceeded',
    cooldownReportCount: 4,
    paramsSchema: z.object({ localDate: localDateSchema, excessHr: z.int(), maxHr: z.int() }),
    matchWeek({ workouts }) {
      // The user may have raised the maximum during the week.
      const latestMaxHr = workouts.at(-1)?.profile.maxHr ?? 0;
      const excesses = workouts.flatMap(({ localDate, excessHr, profile: { maxHr } }) =>
        excessHr !== null && excessHr > latestMaxHr ? [{ localDate, excessHr, maxHr }] : [],
      );
      return findMaxBy(excesses, ({ excessHr }) => excessHr);
    },
    renderTip: ({ localDate, excessHr, maxHr }) => ({
      title: 'Check your maximum heart rate',
      text: `On ${getWeekdayName(localDate)} you held ${excessHr} bpm for ${MAX_HR_EXCESS_SEC} seconds, above your profile’s maximum of ${maxHr}. A maximum that’s set too low makes every effort read high, so review it in Settings.`,
    }),
  }),

  defineTipRule({
    code: 'low_sensor_coverage',
    cooldownReportCount: 4,
    paramsSchema: z.object({ noSignalSec: z.int(), sensorSec: z.int() }),
    matchWeek({ workouts }) {
      const coverage = calculateCoverage(workouts);
      if (!isSensorCoverageLow(coverage)) return null;
      const { measuredSec, noSignalSec } = coverage;
      return { noSignalSec, sensorSec: measuredSec + noSignalSec };
    },
    renderTip: ({ noSignalSec, sensorSec }) => ({
      title: 'Your monitor dropped out',
      text: `Your monitor sent no signal for ${formatDuration(noSignalSec)} of the ${formatDuration(sensorSec)} you wore it, so you did more than your points show. Check the strap and the battery before your next workout.`,
    }),
  }),
];
