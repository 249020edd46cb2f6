import { describe, expect, it } from 'vitest';

import { calculateCaloriesPerSecond, estimateCalories } from './calories';
import { TEST_PROFILE } from '../test/builders';

describe('calculateCaloriesPerSecond', () => {
  it.each([
    ['male', 75, 14.7],
    ['female', 60, 9.96],
    ['unspecified', 75, 12.11],
  ])('follows Keytel at 150 bpm and age 35 for sex %s', (sex, weightKg, expectedPerMinute) => {
    const profile = { ...TEST_PROFILE, age: 35, sex, weightKg };

    expect(calculateCaloriesPerSecond(150, profile) * 60).toBeCloseTo(expectedPerMinute, 2);
  });

  it('never falls below 1 MET', () => {
    expect(calculateCaloriesPerSecond(40, TEST_PROFILE) * 3600).toBeCloseTo(75);
  });

  it('counts a second without a reading at 1 MET', () => {
    expect(calculateCaloriesPerSecond(null, TEST_PROFILE) * 3600).toBeCloseTo(75);
  });
});

describe('estimateCalories', () => {
  it.each([
    [0, 100],
    [15, 375],
    [30, 650],
    [45, 790],
    [60, 930],
    [90, 1480],
    [100, 1480],
  ])('gives an hour of running at effort %i and 100 kg %i kcal', (effort, expectedCalories) => {
    const calories = estimateCalories({ type: 'run', effort, durationSec: 3600, weightKg: 100 });

    expect(calories).toBeCloseTo(expectedCalories);
  });
});
