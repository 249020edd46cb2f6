import { expect, it } from 'vitest';

import { formatLoadRatio } from './formatFigures';

it('formats a load ratio with one decimal', () => {
  expect(formatLoadRatio(1.12)).toBe('1.1×');
});

it.each([
  [1.34, '1.34×'],
  [0.76, '0.76×'],
  [0.04, '0.04×'],
])('keeps two decimals of %f, where one would mislead', (loadRatio, expectedText) => {
  expect(formatLoadRatio(loadRatio)).toBe(expectedText);
});
