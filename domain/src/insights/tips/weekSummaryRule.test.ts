import { describe, expect, it } from 'vitest';

import { buildInsights, buildLastInsight, repeatWeek } from '../../../test/insightBuilders';

/** Returns a week with one strength workout for each of `dailyMinutes`, from Monday on. */
function buildWeek(...dailyMinutes: number[]) {
  return dailyMinutes.map((minutes, dayIndex) => ({ type: 'strength', dayIndex, minutes }));
}

it('names a record', () => {
  expect(buildLastInsight([buildWeek(30), buildWeek(40)])).toMatchObject({
    tipCode: 'week_summary',
    tipTitle: 'Your biggest week yet',
    tip: expect.stringContaining('Your 20 points beat your previous best of 15.'),
  });
});

it('names the workout with the most points when no record was set', () => {
  expect(buildLastInsight(repeatWeek(2, buildWeek(20, 60))).tip).toContain(
    'Tuesday’s strength workout earned 30.0 points, about 75% of the week’s total.',
  );
});

it('names no leader among equal workouts', () => {
  expect(buildLastInsight(repeatWeek(2, buildWeek(30, 30))).tip).toContain(
    'Your 2 workouts earned 15.0 points each.',
  );
});

it('never repeats its text in identical consecutive weeks', () => {
  const tips = buildInsights(repeatWeek(12, buildWeek(30, 30))).map((insight) => insight.tip);

  expect(tips.filter((tip, index) => tip === tips[index - 1])).toEqual([]);
});

describe('the next step', () => {
  it.each([
    [
      'is to repeat a week that reaches the target',
      [100, 100],
      'like this one will meet your next target of 45',
    ],
    ['is in minutes when the target is higher', [100, 60], '36 points takes about 15 more minutes'],
    ['is not in minutes when the target is far off', [100, 10], 'Build back toward 25 points'],
    ['mentions a target that fell', [100, 86], 'Your target eases to 42 points'],
    ['is less after a week above the usual range', [40, 40, 56], 'no need to repeat that load'],
  ])('%s', (_, weeklyMinutes, expectedText) => {
    const weeks = weeklyMinutes.map((minutes) => buildWeek(minutes));

    expect(buildLastInsight(weeks).tip).toContain(expectedText);
  });

  it('does not ask for more at an effort that took the load above the usual range', () => {
    const weeks = [...repeatWeek(2, buildWeek(100)), [{ minutes: 45, effort: 90 }]];

    expect(buildLastInsight(weeks).tip).toContain(
      'Reach your next target of 42 points at an easier',
    );
  });

  it('leaves time without a signal out of the minutes that the target takes', () => {
    const segments = [
      { durationSec: 3600, effort: 50 },
      { durationSec: 1500, effort: null },
    ];

    expect(buildLastInsight([buildWeek(100), [{ segments }]]).tip).toContain('15 more minutes');
  });
});
