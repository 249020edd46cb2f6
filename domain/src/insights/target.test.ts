import { expect, it } from 'vitest';

import { calculateNextTarget, isTargetMet } from './target';

const WEEK = {
  effortPoints: 100,
  meanPoints: 100,
  target: null,
  hasCautionTip: false,
  isCappedAtWeekPoints: false,
};

it.each([
  ['is 90% of the mean', {}, 90],
  ['is at least 1', { effortPoints: 0.2, meanPoints: 0.2 }, 1],
  ['is null without an active week', { meanPoints: null, target: 50 }, null],
  ['rises after being met', { target: 80 }, 90],
  ['does not fall after being met', { target: 95 }, 95],
  ['falls after a miss', { target: 120 }, 90],
  ['does not rise after a miss', { effortPoints: 70, target: 80 }, 80],
  ['does not rise with a caution tip', { target: 80, hasCautionTip: true }, 80],
  [
    'is capped at the points of a first week back',
    { effortPoints: 30, isCappedAtWeekPoints: true },
    30,
  ],
])('the next target %s', (_, overrides, expectedTarget) => {
  expect(calculateNextTarget({ ...WEEK, ...overrides })).toBe(expectedTarget);
});

it('lets rounded points decide whether a target was met', () => {
  expect(isTargetMet({ effortPoints: 174.5, target: 175 })).toBe(true);
  expect(isTargetMet({ effortPoints: 174.4, target: 175 })).toBe(false);
});
