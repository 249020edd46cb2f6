import { formatElapsedTime, formatNumber, MIN_PACE_SPEED_MPS } from '@exerta/domain/format';
import { DISTANCE_UNITS, ELEVATION_UNITS } from '@exerta/domain/units';
import type { Metric, MetricFormat } from '@exerta/domain/workout/metrics';
import type { Extent } from '@exerta/domain/workout/series';
import { ZONES } from '@exerta/domain/zones';
import { scaleLinear } from 'd3-scale';

const EFFORT_TICKS = [0, ZONES[2].minEffort, ZONES[4].minEffort, ZONES[5].minEffort];
const TIME_STEPS_MIN = [1, 2, 5, 10, 15, 30, 60, 120, 180];
const LONGEST_TIME_STEP_MIN = 360;
const MAX_TIME_TICK_COUNT = 5;

/** The space above and below the values, as a fraction of their range. */
const MARGIN_FRACTION = 0.1;

/** The least such space, which keeps the noise of a steady value from filling the chart. */
const MIN_MARGINS = { hr: 5, speedMps: 0.4, altM: 5 };

export interface Tick {
  value: number;
  label: string;
}

export interface Axis extends Extent {
  ticks: Tick[];
}

/** Returns an axis around `extent` whose ticks are round numbers in the user's units. */
export function buildValueAxis(
  metric: Metric,
  extent: Extent,
  { type, units }: MetricFormat,
): Axis {
  if (metric === 'effort') {
    return { min: 0, max: 100, ticks: EFFORT_TICKS.map((value) => ({ value, label: `${value}` })) };
  }
  const margin = Math.max((extent.max - extent.min) * MARGIN_FRACTION, MIN_MARGINS[metric]);
  const range = { min: extent.min - margin, max: extent.max + margin };
  if (metric === 'hr') return buildLinearAxis(range, 1);
  if (metric === 'altM') return buildLinearAxis(range, ELEVATION_UNITS[units].meters);

  const speedRange = { ...range, min: Math.max(range.min, 0) };
  const { meters } = DISTANCE_UNITS[units];
  return type === 'cycle'
    ? buildLinearAxis(speedRange, meters / 3600)
    : buildPaceAxis(speedRange, meters);
}

/** Returns ticks in seconds. The last label carries the unit, as in "0", "20", "40 min". */
export function buildTimeTicks(durationSec: number): Tick[] {
  const stepMin =
    TIME_STEPS_MIN.find((step) => durationSec / 60 / step < MAX_TIME_TICK_COUNT) ??
    LONGEST_TIME_STEP_MIN;
  const unit = stepMin < 60 ? { symbol: 'min', seconds: 60 } : { symbol: 'h', seconds: 3600 };
  const lastIndex = Math.floor(durationSec / 60 / stepMin);
  return Array.from({ length: lastIndex + 1 }, (_, index) => {
    const value = index * stepMin * 60;
    const count = value / unit.seconds;
    return { value, label: index === lastIndex ? `${count} ${unit.symbol}` : `${count}` };
  });
}

/** `unitSize` is one displayed unit, measured in the unit of `range`. */
function buildLinearAxis(range: Extent, unitSize: number): Axis {
  const ticks = scaleLinear()
    .domain([range.min / unitSize, range.max / unitSize])
    .ticks(4)
    .filter(Number.isInteger)
    .map((tick) => ({ value: tick * unitSize, label: formatNumber(tick) }));
  return { ...range, ticks };
}

/** The axis is linear in speed, because a stop has an infinite pace. */
function buildPaceAxis({ min, max }: Extent, unitM: number): Axis {
  const paces = [0.2, 0.5, 0.8]
    .map((fraction) => min + (max - min) * fraction)
    .filter((speedMps) => speedMps >= MIN_PACE_SPEED_MPS)
    .map((speedMps) => Math.round(unitM / speedMps / 15) * 15);
  const ticks = [...new Set(paces)]
    .map((paceSec) => ({ value: unitM / paceSec, label: formatElapsedTime(paceSec) }))
    .filter(({ value }) => value >= min && value <= max);
  return { min, max, ticks };
}
