import { expect, it } from 'vitest';

import { formatGoal, formatRemainingMinutes, formatTimeLeft } from './display';
import { buildChallenge, buildEntry } from '../../test/challengeBuilders';

it('never shows the target for an entry that is 1 second short', () => {
  expect(formatGoal(buildChallenge({ entry: buildEntry(1199) }))).toBe(
    '19 of 20 min at effort 70+',
  );
});

it('rounds the remaining minutes up', () => {
  expect(formatRemainingMinutes(buildChallenge(), 1199)).toBe('1 min to go');
});

it('describes minEffort 0 as any effort', () => {
  expect(formatGoal(buildChallenge({ minEffort: 0 }))).toBe('20 min at any effort');
});

it.each([
  ['2027-01-01T10:00:00Z', 'Starts in 3 days'],
  ['2027-01-04T00:00:00Z', '7 days left'],
  ['2027-01-07T10:00:00Z', '4 days left'],
  ['2027-01-10T22:30:00Z', '1 hour left'],
  ['2027-01-10T23:59:30Z', '1 minute left'],
  ['2027-01-11T00:00:00Z', 'Ended'],
])('describes the week of 4 January at %s as "%s"', (now, expectedText) => {
  expect(formatTimeLeft(buildChallenge(), Date.parse(now))).toBe(expectedText);
});
