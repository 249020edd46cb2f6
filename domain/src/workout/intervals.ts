import { calculateMean } from '../math';
import { calculateAverageSpeed, getDistanceBetween, interpolateDistances } from './distances';
import type { Sample, Timeline } from '../schemas/timeline';
import { DISTANCE_UNITS, type Units } from '../units';

/** A shorter remainder, as a fraction of a split, has no meaningful pace. */
const MIN_SPLIT_FRACTION = 0.02;

/** The figures of a lap or a split. */
export interface IntervalSummary {
  durationSec: number;
  distanceM: number;
  speedMps: number | null;
  avgEffort: number | null;
}

export function summarizeLaps({ samples, laps }: Timeline): IntervalSummary[] {
  const distances = interpolateDistances(samples);
  return laps.map(({ startT, endT }) =>
    summarizeInterval(samples, startT, endT, getDistanceBetween(distances, startT, endT)),
  );
}

/** Returns one summary per kilometer or mile, and one for the remainder. */
export function summarizeSplits(samples: Sample[], units: Units): IntervalSummary[] {
  const splitM = DISTANCE_UNITS[units].meters;
  const distances = interpolateDistances(samples);
  const splits: IntervalSummary[] = [];
  let startT = 0;
  distances.forEach((distanceM, t) => {
    while (distanceM >= (splits.length + 1) * splitM) {
      const excessM = distanceM - (splits.length + 1) * splitM;
      const endT = t - excessM / getDistanceBetween(distances, t - 1, t);
      splits.push(summarizeInterval(samples, startT, endT, splitM));
      startT = endT;
    }
  });

  const remainderM = getDistanceBetween(distances, 0, samples.length) - splits.length * splitM;
  if (remainderM >= splitM * MIN_SPLIT_FRACTION) {
    splits.push(summarizeInterval(samples, startT, samples.length, remainderM));
  }
  return splits;
}

/** `startT` and `endT` may fall between two samples. */
function summarizeInterval(
  samples: Sample[],
  startT: number,
  endT: number,
  distanceM: number,
): IntervalSummary {
  const durationSec = endT - startT;
  const meanEffort = calculateMean(
    samples
      .slice(Math.round(startT), Math.round(endT))
      .map((sample) => sample.effort)
      .filter((effort) => effort !== null),
  );
  return {
    durationSec,
    distanceM,
    speedMps: calculateAverageSpeed({ distanceM, durationSec }),
    avgEffort: meanEffort === null ? null : Math.round(meanEffort),
  };
}
