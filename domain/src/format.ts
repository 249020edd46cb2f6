import type { ActivityType } from './activity';
import { roundTo } from './math';
import { DISTANCE_UNITS, ELEVATION_UNITS, type Units } from './units';

/** A formatted figure. Screens style `unit` differently from `value`. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Stands for a figure that was not measured. */
export const MISSING_VALUE = '–';

/** Below this speed (about 56 minutes per km) a pace describes standing still. */
export const MIN_PACE_SPEED_MPS = 0.3;

/** Formats 4108.25 as "4,108.3" for `decimalCount` 1. */
export function formatNumber(value: number, decimalCount = 0): string {
  return roundTo(value, decimalCount)
    .toFixed(decimalCount)
    .replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatPoints(effortPoints: number): string {
  return formatNumber(effortPoints, 1);
}

/** Formats as "1 workout" or "2 workouts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${Math.round(count) === 1 ? singular : plural}`;
}

/** Formats as "24:18" or "1:04:18". */
export function formatElapsedTime(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats to the nearest minute, as "36m" or "6h 05m". */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  return hours > 0 ? `${hours}h ${padTwoDigits(totalMinutes % 60)}m` : `${totalMinutes}m`;
}

export function formatDistance(distanceM: number, units: Units, decimalCount = 2): Quantity {
  const { meters, symbol } = DISTANCE_UNITS[units];
  return { value: formatNumber(distanceM / meters, decimalCount), unit: symbol };
}

export function formatElevation(elevationM: number, units: Units): Quantity {
  const { meters, symbol } = ELEVATION_UNITS[units];
  return { value: formatNumber(elevationM / meters), unit: symbol };
}

export function formatPace(speedMps: number | null, units: Units): Quantity {
  const { meters, symbol } = DISTANCE_UNITS[units];
  const isMoving = speedMps !== null && speedMps >= MIN_PACE_SPEED_MPS;
  return {
    value: isMoving ? formatElapsedTime(meters / speedMps) : MISSING_VALUE,
    unit: `/${symbol}`,
  };
}

export function formatSpeed(speedMps: number | null, units: Units): Quantity {
  const { meters, speedSymbol } = DISTANCE_UNITS[units];
  return {
    value: speedMps === null ? MISSING_VALUE : formatNumber((speedMps * 3600) / meters, 1),
    unit: speedSymbol,
  };
}

/** Rides show speed; every other activity shows pace. */
export function formatPaceOrSpeed(
  type: ActivityType,
  speedMps: number | null,
  units: Units,
): Quantity & { label: 'Pace' | 'Speed' } {
  return type === 'cycle'
    ? { label: 'Speed', ...formatSpeed(speedMps, units) }
    : { label: 'Pace', ...formatPace(speedMps, units) };
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
