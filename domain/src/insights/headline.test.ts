import { expect, it } from 'vitest';

import { describeTargetResult, describeWeek } from './headline';

const WEEK = { workouts: 3, loadStatus: 'within', effortPoints: 206, target: 175 };

it.each([
  [206, 'You met your target of 175'],
  [174.4, '1 point short of your target of 175'],
  [70, 'You reached 40% of your target of 175'],
  [0, 'A break from your target of 175'],
])('describes %f points as "%s"', (effortPoints, expectedText) => {
  expect(describeTargetResult({ ...WEEK, effortPoints }).text).toBe(expectedText);
});

it('does not celebrate the target in a load spike', () => {
  expect(describeTargetResult({ ...WEEK, loadStatus: 'spike' })).toEqual({
    text: '31 points over your target of 175',
    isCelebrated: false,
  });
});

it('describes the load, which can be low in the week with the most points', () => {
  expect(describeWeek({ workouts: 1, loadStatus: 'below' })).toBe(
    'An easier week, below your usual range.',
  );
});

it('does not call an empty week an easier one', () => {
  expect(describeWeek({ workouts: 0, loadStatus: 'below' })).toBe(
    'A quiet week, with no workouts.',
  );
});
