import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { downsampleSeries, findExtent } from './series';

const seriesArbitrary = fc.array(fc.option(fc.integer({ min: 0, max: 100 })), {
  maxLength: 500,
  size: 'max',
});
const bucketCountArbitrary = fc.integer({ min: 1, max: 20 });

it('keeps a one-second peak of a 10-hour series', () => {
  const values = Array(36_000).fill(50).fill(97, 20_011, 20_012);

  expect(downsampleSeries(values, 150).flat()).toContainEqual({ t: 20_011, value: 97 });
});

it('keeps a one-second gap of a 10-hour series', () => {
  const values = Array(36_000).fill(50).fill(null, 20_011, 20_012);

  expect(downsampleSeries(values, 150)).toHaveLength(2);
});

it('returns no segment for a series without readings', () => {
  expect(downsampleSeries([null, null], 150)).toEqual([]);
});

it('keeps the lowest and highest value of any series', () => {
  fc.assert(
    fc.property(seriesArbitrary, bucketCountArbitrary, (values, bucketCount) => {
      const points = downsampleSeries(values, bucketCount).flat();

      expect(findExtent(points.map((point) => point.value))).toEqual(findExtent(values));
    }),
  );
});

it('returns at most four points per bucket', () => {
  fc.assert(
    fc.property(seriesArbitrary, bucketCountArbitrary, (values, bucketCount) => {
      const points = downsampleSeries(values, bucketCount).flat();

      expect(points.length).toBeLessThanOrEqual(4 * bucketCount);
    }),
  );
});
