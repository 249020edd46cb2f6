import { formatDistance, formatDuration, formatNumber } from '../format';
import type { ReportSummary } from '../schemas/insightReport';
import type { Units } from '../units';
import { DISTANCE_DECIMAL_COUNT, roundReportDistance, roundReportPace } from './formatFigures';
import { classifyPaceChange } from './paceTrend';
import type { WorkoutTotals } from '../workout/totals';

// A change on screen is the difference of the rounded figures on screen, so a user can check it.

export interface TotalComparison {
  label: string;
  value: string;
  unit?: string;
  /** Such as "+5.1 km", or null without a change or after an empty week. */
  change: string | null;
  isIncrease: boolean;
}

/** Returns the change from `priorValue` to `value` in percent, or null when `priorValue` is 0. */
export function calculateDeltaPct(value: number, priorValue: number): number | null {
  return priorValue === 0 ? null : (100 * (value - priorValue)) / priorValue;
}

/** Returns `deltaPct` as screens show it: in whole percent, between whole points. */
export function calculateDisplayedDeltaPct({
  effortPoints,
  priorEffortPoints,
}: Pick<ReportSummary, 'effortPoints' | 'priorEffortPoints'>): number | null {
  const deltaPct = calculateDeltaPct(Math.round(effortPoints), Math.round(priorEffortPoints));
  return deltaPct === null ? null : Math.round(deltaPct);
}

/** Leaves out the distance when neither week has any. */
export function compareTotals(
  totals: WorkoutTotals,
  priorTotals: WorkoutTotals,
  units: Units,
): TotalComparison[] {
  function describeChange(
    getRoundedValue: (weekTotals: WorkoutTotals) => number,
    formatDifference: (difference: number) => string = formatNumber,
  ): Pick<TotalComparison, 'change' | 'isIncrease'> {
    const difference = getRoundedValue(totals) - getRoundedValue(priorTotals);
    const hasChange = difference !== 0 && priorTotals.workoutCount > 0;
    const sign = difference > 0 ? '+' : '−';
    return {
      change: hasChange ? sign + formatDifference(Math.abs(difference)) : null,
      isIncrease: difference > 0,
    };
  }

  const distance = formatDistance(totals.distanceM, units, DISTANCE_DECIMAL_COUNT);
  const distanceComparison = {
    label: 'Distance',
    ...distance,
    ...describeChange(
      ({ distanceM }) => roundReportDistance(distanceM, units),
      (difference) => `${formatNumber(difference, DISTANCE_DECIMAL_COUNT)} ${distance.unit}`,
    ),
  };
  return [
    {
      label: 'Workouts',
      value: formatNumber(totals.workoutCount),
      ...describeChange(({ workoutCount }) => workoutCount),
    },
    {
      label: 'Time',
      value: formatDuration(totals.durationSec),
      ...describeChange(
        ({ durationSec }) => Math.round(durationSec / 60),
        (minutes) => formatDuration(minutes * 60),
      ),
    },
    ...(totals.distanceM > 0 || priorTotals.distanceM > 0 ? [distanceComparison] : []),
    {
      label: 'Calories',
      value: formatNumber(totals.calories),
      ...describeChange(({ calories }) => calories),
    },
  ];
}

/** Returns a phrase such as "19 s faster than the month before". */
export function describePaceChange(
  paceSecPerKm: number,
  priorPaceSecPerKm: number,
  units: Units,
): string {
  const direction = classifyPaceChange(paceSecPerKm, priorPaceSecPerKm);
  if (direction === 'steady') return 'About the same as the month before';
  const differenceSec = Math.abs(
    roundReportPace(paceSecPerKm, units) - roundReportPace(priorPaceSecPerKm, units),
  );
  return `${differenceSec} s ${direction} than the month before`;
}
