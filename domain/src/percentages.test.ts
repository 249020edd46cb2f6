import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateSum } from './math';
import { calculatePercentages } from './percentages';

it('rounds up the share with the largest remainder', () => {
  expect(calculatePercentages([333, 334, 333, 0])).toEqual([33, 34, 33, 0]);
});

it('gives 0 to every share of an empty total', () => {
  expect(calculatePercentages([0, 0])).toEqual([0, 0]);
});

it('adds up to 100 for any positive values', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 86_400 }), { minLength: 1 }), (values) => {
      expect(calculateSum(calculatePercentages(values))).toBe(100);
    }),
  );
});
