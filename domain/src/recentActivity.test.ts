import { expect, it } from 'vitest';

import { summarizeActivity } from './recentActivity';
import { buildWorkout } from '../test/builders';

const wednesday = '2027-01-06';

function summarizeDates(dates, precedingDay = null) {
  const workouts = dates.map((date) => buildWorkout({ startedAt: `${date}T08:00:00Z` }));
  return summarizeActivity({ startDate: '2026-12-28', workouts, precedingDay }, wednesday);
}

it('counts this week from Monday', () => {
  expect(summarizeDates(['2027-01-03', '2027-01-04', '2027-01-06']).week.effortPoints).toBe(48);
});

it('counts last week only through the weekday of today', () => {
  expect(summarizeDates(['2026-12-30', '2026-12-31']).lastWeekToDate.effortPoints).toBe(24);
});

it('gives each active day the zone of its average effort', () => {
  const zones = summarizeDates(['2027-01-05']).days.map((day) => day.zone);

  expect(zones).toEqual([null, 4, null, null, null, null, null]);
});

it('knows of workouts that are all older than last week', () => {
  expect(summarizeDates([], { localDate: '2026-11-01', streakLength: 3 })).toMatchObject({
    hasWorkouts: true,
    currentStreak: 0,
  });
});
