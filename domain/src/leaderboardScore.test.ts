import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateLeaderboardScore, comparePoints, convertScoreToPoints } from './leaderboardScore';

it.each([
  ['sensor', 24],
  ['gps', 12],
  ['manual', 12],
] as const)('counts a %s workout of 24 points as %i', (source, expectedPoints) => {
  const score = calculateLeaderboardScore([{ source, effortSec: 144_000 }]);

  expect(convertScoreToPoints(score)).toBe(expectedPoints);
});

it('ties a measured workout with two estimated workouts of the same effort', () => {
  fc.assert(
    fc.property(fc.nat(8_640_000), (effortSec) => {
      const estimatedScore = calculateLeaderboardScore([
        { source: 'manual', effortSec },
        { source: 'gps', effortSec },
      ]);

      expect(estimatedScore).toBe(calculateLeaderboardScore([{ source: 'sensor', effortSec }]));
    }),
  );
});

it('keeps the score of an odd estimated effortSec an integer', () => {
  expect(calculateLeaderboardScore([{ source: 'manual', effortSec: 4575 }])).toBe(4575);
});

it.each([
  [0, false],
  [12, true],
  [30, false],
])('with %i ranked points, an estimated 24-point day has isSynced %s', (rankedPoints, isSynced) => {
  expect(comparePoints([{ source: 'manual', effortSec: 144_000 }], rankedPoints)).toEqual({
    earnedPoints: 24,
    leaderboardPoints: 12,
    isSynced,
  });
});
