import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateWorkoutMetrics } from './workoutMetrics';
import { buildEffortSamples, TEST_PROFILE } from '../../test/builders';

/** Each of `segments` is [durationSec, effort]. */
function calculateMetrics(segments, { source = 'sensor', maxHr = 187 } = {}) {
  const samples = buildEffortSamples(
    segments.map(([durationSec, effort]) => ({ durationSec, effort })),
  );
  return calculateWorkoutMetrics({ source, profile: { ...TEST_PROFILE, maxHr } }, samples);
}

describe('trainingLoad', () => {
  it('is 71.36 for 30 minutes at effort 80', () => {
    expect(calculateMetrics([[1800, 80]]).trainingLoad).toBeCloseTo(71.36);
  });

  it('ranks 40 hard minutes above a two-hour walk with more points', () => {
    const walkLoad = calculateMetrics([[7200, 35]]).trainingLoad;

    expect(calculateMetrics([[2400, 85]]).trainingLoad).toBeGreaterThan(walkLoad);
  });
});

it.each([
  ['sensor', 39, 0, 0],
  ['sensor', 40, 60, 0],
  ['manual', 29, 0, 0],
  ['manual', 30, 60, 0],
  ['sensor', 59, 60, 0],
  ['sensor', 60, 0, 60],
])(
  'counts a %s minute at effort %i as %i s moderate and %i s vigorous',
  (source, effort, moderateSec, vigorousSec) => {
    expect(calculateMetrics([[60, effort]], { source })).toMatchObject({
      moderateSec,
      vigorousSec,
    });
  },
);

describe('peakEfforts', () => {
  it('has the highest average of each duration that fits', () => {
    const { peakEfforts } = calculateMetrics([
      [600, 50],
      [60, 90],
    ]);

    expect(peakEfforts).toEqual([
      { durationSec: 60, effort: 90 },
      { durationSec: 300, effort: 58 },
    ]);
  });

  it('is empty for an estimated workout', () => {
    expect(calculateMetrics([[600, 90]], { source: 'manual' }).peakEfforts).toEqual([]);
  });

  it('equals the best of all windows without a sensor gap', () => {
    const segmentArbitrary = fc.tuple(fc.integer({ min: 1, max: 70 }), fc.option(fc.nat(100)));
    fc.assert(
      fc.property(fc.array(segmentArbitrary, { maxLength: 6 }), (segments) => {
        const efforts = segments.flatMap(([durationSec, effort]) =>
          Array(durationSec).fill(effort),
        );
        const means = efforts
          .map((_, index) => efforts.slice(index, index + 60))
          .filter((window) => window.length === 60 && !window.includes(null))
          .map((window) => Math.round(window.reduce((sum, effort) => sum + effort) / 60));

        const expectedEffort = means.length > 0 ? Math.max(...means) : undefined;
        expect(calculateMetrics(segments).peakEfforts[0]?.effort).toBe(expectedEffort);
      }),
    );
  });
});

// Effort 100 is 187 bpm in the samples, and effort 98 is 184.
describe('excessHr', () => {
  it('is the heart rate that was held for 30 seconds', () => {
    const segments = [
      [10, 100],
      [20, 98],
    ];

    expect(calculateMetrics(segments, { maxHr: 180 }).excessHr).toBe(184);
  });

  it('is null when the seconds are not consecutive', () => {
    const segments = [
      [29, 100],
      [1, 50],
      [29, 100],
    ];

    expect(calculateMetrics(segments, { maxHr: 180 }).excessHr).toBeNull();
  });

  it('is null at exactly the maximum', () => {
    expect(calculateMetrics([[60, 100]]).excessHr).toBeNull();
  });
});
