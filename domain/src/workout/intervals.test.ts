import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { summarizeLaps, summarizeSplits } from './intervals';
import { buildEffortSamples } from '../../test/builders';

function buildRun(segments, speedMps = 4) {
  return buildEffortSamples(segments).map((sample) => ({
    ...sample,
    distanceM: speedMps * (sample.t + 1),
  }));
}

describe('summarizeSplits', () => {
  it('returns each kilometer and the remainder', () => {
    const samples = buildRun([
      { durationSec: 250, effort: 60 },
      { durationSec: 100, effort: 80 },
    ]);

    expect(summarizeSplits(samples, 'metric')).toEqual([
      { distanceM: 1000, durationSec: 250, speedMps: 4, avgEffort: 60 },
      { distanceM: 400, durationSec: 100, speedMps: 4, avgEffort: 80 },
    ]);
  });

  it('splits by the mile in imperial units', () => {
    const [split] = summarizeSplits(buildRun([{ durationSec: 600, effort: 60 }]), 'imperial');

    expect(split.durationSec).toBeCloseTo(402.336);
  });

  it('drops a remainder of a few meters', () => {
    expect(summarizeSplits(buildRun([{ durationSec: 502, effort: 60 }]), 'metric')).toHaveLength(2);
  });

  it('returns nothing without distance', () => {
    const samples = buildEffortSamples([{ durationSec: 600, effort: 60 }]);

    expect(summarizeSplits(samples, 'metric')).toEqual([]);
  });

  it('gives every split of a steady workout the same speed', () => {
    fc.assert(
      fc.property(fc.double({ min: 1, max: 20, noNaN: true }), (speedMps) => {
        const samples = buildRun([{ durationSec: 900, effort: 60 }], speedMps);

        for (const split of summarizeSplits(samples, 'metric')) {
          expect(split.speedMps).toBeCloseTo(speedMps, 6);
        }
      }),
    );
  });
});

describe('summarizeLaps', () => {
  const samples = buildRun([
    { durationSec: 60, effort: 70 },
    { durationSec: 60, effort: null },
  ]);
  const laps = summarizeLaps({
    samples,
    laps: [
      { index: 0, startT: 0, endT: 90 },
      { index: 1, startT: 90, endT: 120 },
      { index: 2, startT: 120, endT: 120 },
    ],
  });

  it('leaves seconds without a reading out of the average effort', () => {
    expect(laps[0]).toEqual({ durationSec: 90, distanceM: 360, speedMps: 4, avgEffort: 70 });
  });

  it('gives a lap without readings no effort', () => {
    expect(laps[1].avgEffort).toBeNull();
  });

  it('gives an empty lap no speed', () => {
    expect(laps[2].speedMps).toBeNull();
  });
});
