import { expect, it } from 'vitest';

import { describeWeekProgress, findCurrentTarget } from './weekProgress';

const REPORTS = [{ weekStart: '2027-01-04', nextTarget: 175 }];

it('takes the target from last week’s report', () => {
  expect(findCurrentTarget(REPORTS, '2027-01-17')).toBe(175);
});

it('has no target in a new week until its report appears', () => {
  expect(findCurrentTarget(REPORTS, '2027-01-18')).toBeNull();
});

it.each([
  [117.5, 106.4, '12 more than last week by Thursday'],
  [0, 24, '24 fewer than last week by Thursday'],
  [24.4, 23.6, 'The same as last week by Thursday'],
  [0, 0, 'Any workout gets the week started'],
])('describes %f points against %f as "%s"', (effortPoints, lastWeekPoints, expectedText) => {
  expect(describeWeekProgress(effortPoints, lastWeekPoints, '2027-01-14')).toBe(expectedText);
});
