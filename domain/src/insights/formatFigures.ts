import {
  formatCount,
  formatDistance,
  formatNumber,
  formatPace,
  joinQuantity,
  type Quantity,
} from '../format';
import { roundTo } from '../math';
import { DISTANCE_UNITS, type Units } from '../units';
import { classifyLoadRatio } from './trainingLoad';

/** Reports show distances with one decimal. */
export const DISTANCE_DECIMAL_COUNT = 1;

/** Formats as "206 points". A week's points and its target are shown as whole numbers. */
export function formatWeekPoints(effortPoints: number): string {
  return formatCount(effortPoints, 'point');
}

/** Formats as "19.4 km". */
export function formatReportDistance(distanceM: number, units: Units): string {
  return joinQuantity(formatDistance(distanceM, units, DISTANCE_DECIMAL_COUNT));
}

/** Returns the number that `formatReportDistance` shows. */
export function roundReportDistance(distanceM: number, units: Units): number {
  return roundTo(distanceM / DISTANCE_UNITS[units].meters, DISTANCE_DECIMAL_COUNT);
}

/** Formats as "1.1×", or as "1.34×" where "1.3×" would read as inside the usual range. */
export function formatLoadRatio(loadRatio: number): string {
  const roundedRatio = roundTo(loadRatio, 1);
  const isMisleading =
    classifyLoadRatio(roundedRatio) !== classifyLoadRatio(loadRatio) ||
    (roundedRatio === 0 && loadRatio > 0);
  return `${formatNumber(loadRatio, isMisleading ? 2 : 1)}×`;
}

export function formatReportPace(paceSecPerKm: number, units: Units): Quantity {
  return formatPace(1000 / paceSecPerKm, units);
}

/** Returns the whole seconds per kilometer or mile that `formatReportPace` shows. */
export function roundReportPace(paceSecPerKm: number, units: Units): number {
  return Math.round(DISTANCE_UNITS[units].meters / (1000 / paceSecPerKm));
}
