import { expect, it } from 'vitest';

import { buildSpeedSeries, interpolateDistances } from './distances';
import { findExtent } from './series';

function buildSamples(durationSec, getDistanceM) {
  return Array.from({ length: durationSec }, (_, t) => ({
    t,
    effort: 50,
    distanceM: getDistanceM(t),
  }));
}

it('spreads the distance between sparse fixes over their seconds', () => {
  const samples = buildSamples(4, (t) => [null, null, 9, null][t]);

  expect(interpolateDistances(samples)).toEqual([0, 3, 6, 9, 9]);
});

it('shows no sprint at the end of a tunnel', () => {
  const samples = buildSamples(300, (t) => 3 * (t > 100 && t < 200 ? 100 : t));

  expect(findExtent(buildSpeedSeries(samples))).toEqual({ min: 3, max: 3 });
});

it('has no speed before the first fix', () => {
  const samples = buildSamples(60, (t) => (t < 30 ? null : 3 * (t - 30)));

  expect(buildSpeedSeries(samples)[29]).toBeNull();
});

it('has a speed of 0 during a stop', () => {
  const samples = buildSamples(120, (t) => 3 * Math.min(t, 60));

  expect(buildSpeedSeries(samples)[90]).toBe(0);
});
