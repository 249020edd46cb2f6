import { formatRelativeDate, formatWeekRange } from './dates';

const today = '2027-01-06';

it.each([
  ['2027-01-06', 'Today'],
  ['2027-01-05', 'Yesterday'],
  ['2027-01-01', 'Fri 1 Jan'],
  ['2026-12-15', 'Tue 15 Dec 2026'],
])('formats the date %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, today)).toBe(expectedText);
});

it.each([
  ['2027-01-04', '4 – 10 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-12-14', '14 – 20 Dec 2026'],
])('formats the week of %s as "%s"', (weekStart, expectedText) => {
  expect(formatWeekRange(weekStart, today)).toBe(expectedText);
});
