import { expect, it } from 'vitest';

import { calculateRankFraction, formatRank } from './rank';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [22, '22nd'],
  [113, '113th'],
  [1021, '1,021st'],
])('formats rank %i as %s', (rank, expectedText) => {
  expect(formatRank(rank)).toBe(expectedText);
});

it.each([
  [1, 1],
  [4, 0.25],
])('gives rank %i of 4 the fraction %d', (rank, expectedFraction) => {
  expect(calculateRankFraction(rank, 4)).toBe(expectedFraction);
});
