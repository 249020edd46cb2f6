import { expect, it } from 'vitest';

import { groupWorkoutsByWeek } from './history';
import { buildWorkout } from '../../test/builders';

const workouts = ['2027-01-11', '2027-01-10', '2027-01-04'].map((date) =>
  buildWorkout({ startedAt: `${date}T08:00:00Z` }),
);

it('totals each week from Monday to Sunday', () => {
  expect(groupWorkoutsByWeek(workouts, null)).toMatchObject([
    { weekStart: '2027-01-11', totals: { effortPoints: 24 } },
    { weekStart: '2027-01-04', totals: { effortPoints: 48 } },
  ]);
});

it('gives no total to a week that the next page may continue', () => {
  expect(groupWorkoutsByWeek(workouts, '2027-01-04')).toMatchObject([
    { totals: { effortPoints: 24 } },
    { totals: null },
  ]);
});
