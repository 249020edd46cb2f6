import { SECOND_MS } from '../clock';

const RATE_WINDOW_MS = 15 * SECOND_MS;
const MIN_RATE_SPAN_MS = 3 * SECOND_MS;

/** One measurement of a quantity. A list of them is in order of time. */
export interface TimedValue {
  activeMs: number;
  value: number;
}

/**
 * Returns the value at the end of each second, or an empty list without `points`. Interpolation
 * spreads a reading that covers a long time, such as the steps taken with the screen locked.
 * The last second takes the final value, so it includes the fraction of a second before Finish.
 */
export function interpolatePerSecond(points: TimedValue[], durationSec: number): number[] {
  const lastPoint = points.at(-1);
  if (!lastPoint) return [];

  let nextIndex = 0;
  return Array.from({ length: durationSec }, (_, t) => {
    const activeMs = (t + 1) * SECOND_MS;
    while ((points[nextIndex]?.activeMs ?? Infinity) <= activeMs) nextIndex += 1;
    const previousPoint = points[nextIndex - 1];
    const nextPoint = points[nextIndex];
    if (!nextPoint || t === durationSec - 1) return lastPoint.value;
    if (!previousPoint) return nextPoint.value;
    const offsetSec = (activeMs - previousPoint.activeMs) / SECOND_MS;
    return previousPoint.value + calculateRate(previousPoint, nextPoint) * offsetSec;
  });
}

/** Returns the change per second over the latest 15 s of `points`, or null when they are stale. */
export function calculateRecentRate(points: TimedValue[], activeMs: number): number | null {
  const end = points.at(-1);
  if (!end || activeMs - end.activeMs > RATE_WINDOW_MS) return null;
  const start =
    points.findLast((point) => end.activeMs - point.activeMs >= RATE_WINDOW_MS) ?? points[0];
  if (!start || end.activeMs - start.activeMs < MIN_RATE_SPAN_MS) return null;
  return calculateRate(start, end);
}

function calculateRate(start: TimedValue, end: TimedValue): number {
  return ((end.value - start.value) * SECOND_MS) / (end.activeMs - start.activeMs);
}
