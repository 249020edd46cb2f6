import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from './localDate';
import { calculateStreakDays, getCurrentStreak } from './streak';

function getLengths(dates, precedingDay = null) {
  return calculateStreakDays(dates, precedingDay).map((day) => day.streakLength);
}

describe('calculateStreakDays', () => {
  it('restarts at 1 after a missed day', () => {
    expect(getLengths(['2027-01-04', '2027-01-05', '2027-01-07'])).toEqual([1, 2, 1]);
  });

  it('counts a day with two workouts once', () => {
    expect(getLengths(['2027-01-04', '2027-01-04'])).toEqual([1]);
  });

  it('continues the streak of precedingDay', () => {
    expect(getLengths(['2027-01-04'], { localDate: '2027-01-03', streakLength: 9 })).toEqual([10]);
  });

  it('gives the same days from any precedingDay as from the whole history', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(30), { minLength: 1 }), fc.nat(), (offsets, seedIndex) => {
        const dates = offsets.map((offset) => addDays('2026-12-20', offset));
        const allDays = calculateStreakDays(dates, null);
        const index = seedIndex % allDays.length;

        expect(calculateStreakDays(dates, allDays[index])).toEqual(allDays.slice(index + 1));
      }),
    );
  });
});

describe('getCurrentStreak', () => {
  const lastActiveDay = { localDate: '2027-01-05', streakLength: 2 };

  it('keeps the streak during the day after the last workout', () => {
    expect(getCurrentStreak(lastActiveDay, '2027-01-06')).toBe(2);
  });

  it('reads 0 once a whole day has passed without a workout', () => {
    expect(getCurrentStreak(lastActiveDay, '2027-01-07')).toBe(0);
  });
});
