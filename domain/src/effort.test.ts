import { expect, it } from 'vitest';

import { calculateEffort, calculateEffortPoints } from './effort';

const profile = { restingHr: 60, maxHr: 187 };

it('gives effort 50 at 124 bpm for a range of 60 to 187', () => {
  expect(calculateEffort(124, profile)).toBe(50);
});

it('clamps a heart rate below resting to 0', () => {
  expect(calculateEffort(45, profile)).toBe(0);
});

it('clamps a heart rate above maximum to 100', () => {
  expect(calculateEffort(200, profile)).toBe(100);
});

it('rounds an exact half up', () => {
  expect(calculateEffort(129, { restingHr: 60, maxHr: 180 })).toBe(58);
});

it('gives one point for a minute at effort 100', () => {
  expect(calculateEffortPoints(60 * 100)).toBe(1);
});
