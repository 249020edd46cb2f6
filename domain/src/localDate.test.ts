import { expect, it } from 'vitest';

import { addDays, countDaysBetween, getWeekStart } from './localDate';

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on Monday %s', (date, expectedWeekStart) => {
  expect(getWeekStart(date)).toBe(expectedWeekStart);
});
