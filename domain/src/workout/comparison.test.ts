import { expect, it } from 'vitest';

import { findComparableWorkout, selectWorkoutToCompare } from './comparison';
import { buildWorkout } from '../../test/builders';

const ride = buildWorkout({ type: 'cycle', startedAt: '2027-01-05T08:00:00Z' });
const newestRun = buildWorkout({ startedAt: '2027-01-04T08:00:00Z' });
const middleRun = buildWorkout({ startedAt: '2027-01-03T08:00:00Z' });
const oldestRun = buildWorkout({ startedAt: '2027-01-02T08:00:00Z' });
const workouts = [ride, newestRun, middleRun, oldestRun];

it('pairs a workout with the previous one of its type', () => {
  expect(findComparableWorkout(middleRun, workouts)).toBe(oldestRun);
});

it('pairs the oldest workout with the next one', () => {
  expect(findComparableWorkout(oldestRun, workouts)).toBe(middleRun);
});

it('never pairs different types', () => {
  expect(findComparableWorkout(ride, workouts)).toBeUndefined();
});

it('starts from the newest workout that can be paired', () => {
  expect(selectWorkoutToCompare(workouts)).toBe(newestRun);
});
