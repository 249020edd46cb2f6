import type { Series } from './series';
import type { Sample } from '../schemas/timeline';

/** Speed is averaged over this time before and after each second, which smooths GPS noise. */
const SPEED_RADIUS_SEC = 10;

/** Returns null when no distance was covered. */
export function calculateAverageSpeed({
  distanceM,
  durationSec,
}: {
  distanceM: number | null;
  durationSec: number;
}): number | null {
  return distanceM && durationSec > 0 ? distanceM / durationSec : null;
}

/**
 * Returns the meters covered after 0 to `samples.length` seconds. Each increase is spread over the
 * time since the previous one, so the first fix after a tunnel does not read as a sprint.
 */
export function interpolateDistances(samples: Sample[]): number[] {
  const distances = [0];
  let previousM = 0;
  for (const { t, distanceM } of samples) {
    if (!distanceM || distanceM <= previousM) continue;
    const elapsedSec = t + 2 - distances.length;
    const speedMps = (distanceM - previousM) / elapsedSec;
    for (let remainingSec = elapsedSec - 1; remainingSec >= 0; remainingSec -= 1) {
      distances.push(distanceM - speedMps * remainingSec);
    }
    previousM = distanceM;
  }
  while (distances.length <= samples.length) distances.push(previousM);
  return distances;
}

/** `distances` is the result of `interpolateDistances`. */
export function getDistanceBetween(distances: number[], startT: number, endT: number): number {
  return (distances[endT] ?? 0) - (distances[startT] ?? 0);
}

/** Returns m/s for each second, and null until the first movement. */
export function buildSpeedSeries(samples: Sample[]): Series {
  const distances = interpolateDistances(samples);
  const firstMovingT = samples.find((sample) => sample.distanceM)?.t ?? Infinity;
  return samples.map(({ t }) => {
    if (t <= firstMovingT) return null;
    const startT = Math.max(t - SPEED_RADIUS_SEC, firstMovingT + 1);
    const endT = Math.min(t + SPEED_RADIUS_SEC, samples.length);
    return getDistanceBetween(distances, startT, endT) / (endT - startT);
  });
}
