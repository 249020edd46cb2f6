import { formatTimeAgo } from './timeAgo';

it.each([
  ['2027-01-06T15:03:00Z', 'Just now'],
  ['2027-01-06T14:59:01Z', 'Just now'],
  ['2027-01-06T14:00:01Z', '59 min ago'],
  ['2027-01-05T15:00:01Z', '23 h ago'],
  ['2027-01-05T15:00:00Z', 'Yesterday'],
  ['2027-01-02T15:00:00Z', 'Sat 2 Jan'],
])('formats %s as "%s" at 15:00 UTC on 6 January', (instant, expectedText) => {
  expect(formatTimeAgo(instant, Date.parse('2027-01-06T15:00:00Z'))).toBe(expectedText);
});
