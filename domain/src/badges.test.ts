import { expect, it } from 'vitest';

import { formatBadgeProgress, formatBadgeRule, listQualifiedBadgeCodes } from './badges';

const ZERO_METRICS = {
  workoutCount: 0,
  bestStreak: 0,
  zone5Sec: 0,
  effortSec: 0,
  distanceM: 0,
  elevGainM: 0,
  completedChallengeCount: 0,
};

it.each([
  [{}, []],
  [{ workoutCount: 10 }, ['first_workout', 'workouts_10']],
  [{ bestStreak: 29 }, ['streak_3', 'streak_7']],
  [{ bestStreak: 30 }, ['streak_3', 'streak_7', 'streak_30']],
  [{ zone5Sec: 3599 }, []],
  [{ zone5Sec: 3600 }, ['zone5_60']],
  [{ completedChallengeCount: 5 }, ['first_challenge', 'challenges_5']],
])('qualifies %o for %o', (metrics, expectedCodes) => {
  expect(listQualifiedBadgeCodes({ ...ZERO_METRICS, ...metrics })).toEqual(expectedCodes);
});

it.each([
  ['zone5_60', { zone5Sec: 3599 }, '59 of 60 min'],
  ['points_1000', { effortSec: 5_999_999 }, '999 of 1,000 points'],
  ['marathon_distance', { distanceM: 42_194 }, '42 of 42.2 km'],
])('never shows the target of %s just short of it', (code, metrics, expectedText) => {
  expect(formatBadgeProgress(code, { ...ZERO_METRICS, ...metrics }, 'metric')).toBe(expectedText);
});

it('labels streak progress as the best streak', () => {
  expect(formatBadgeProgress('streak_7', { ...ZERO_METRICS, bestStreak: 5 }, 'metric')).toBe(
    'Best: 5 of 7 days',
  );
});

it('states a rule in imperial units', () => {
  expect(formatBadgeRule('marathon_distance', 'imperial')).toBe('Cover 26.2 mi in total');
});
