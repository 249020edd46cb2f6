import { expect, it } from 'vitest';

import { buildWorkoutProfile, estimateMaxHr } from './profile';

const profile = { birthYear: 1997, sex: 'female', weightKg: 60, restingHr: 60 } as const;

it.each([
  [13, 199],
  [30, 187],
  [45, 177],
  [100, 138],
])('estimates the maximum heart rate at age %i as %i', (age, expectedMaxHr) => {
  expect(estimateMaxHr(age)).toBe(expectedMaxHr);
});

it('estimates maxHr from the age in the current year when none was entered', () => {
  expect(buildWorkoutProfile({ ...profile, maxHr: null }, 2027).maxHr).toBe(187);
});

it('prefers an entered maxHr', () => {
  expect(buildWorkoutProfile({ ...profile, maxHr: 199 }, 2027).maxHr).toBe(199);
});
