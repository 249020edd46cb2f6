import { expect, it } from 'vitest';

import { formatCoverage } from './coverage';

it('rounds the shares so that they add up to 100', () => {
  expect(formatCoverage({ measuredSec: 100, estimatedSec: 100, noSignalSec: 100 })).toBe(
    '34% measured · 33% estimated · 33% no signal',
  );
});

it('leaves out the shares of 0%', () => {
  expect(formatCoverage({ measuredSec: 0, estimatedSec: 100, noSignalSec: 0 })).toBe(
    '100% estimated',
  );
});
