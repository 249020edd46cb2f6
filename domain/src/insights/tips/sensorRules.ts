import { z } from 'zod';

import { formatDuration } from '../../format';
import { getWeekdayName } from '../../localDate';
import { findMaxBy } from '../../math';
import { localDateSchema } from '../../schemas/common';
import { calculateCoverage } from '../coverage';
import { MAX_HR_EXCESS_SEC } from '../workoutMetrics';
import { defineTipRule } from './tipRule';

const MIN_MEASURED_FRACTION = 0.7;

export const SENSOR_RULES = [
  defineTipRule({
    code: 'max_hr_exceeded',
    cooldownReportCount: 4,
    paramsSchema: z.object({ localDate: localDateSchema, excessHr: z.int(), maxHr: z.int() }),
    matchWeek({ workouts }) {
      const excesses = workouts.flatMap(({ localDate, excessHr, profile: { maxHr } }) =>
        excessHr === null ? [] : [{ localDate, excessHr, maxHr }],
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
      const { measuredSec, noSignalSec } = calculateCoverage(workouts);
      const sensorSec = measuredSec + noSignalSec;
      return measuredSec < MIN_MEASURED_FRACTION * sensorSec ? { noSignalSec, sensorSec } : null;
    },
    renderTip: ({ noSignalSec, sensorSec }) => ({
      title: 'Your monitor dropped out',
      text: `Your monitor sent no signal for ${formatDuration(noSignalSec)} of the ${formatDuration(sensorSec)} you wore it, so you did more than your points show. Check the strap and the battery before your next workout.`,
    }),
  }),
];
