import { describe, expect, it } from 'vitest';

import {
  buildLastInsight,
  buildRunWeek,
  listTipWeekIndexes,
  repeatWeek,
} from '../../../test/insightBuilders';

const HARD_DAYS = [2, 3].map((dayIndex) => ({ type: 'hiit', dayIndex, minutes: 10, effort: 85 }));

const LOW_COVERAGE_WEEK = [
  {
    segments: [
      { durationSec: 1800, effort: 50 },
      { durationSec: 1800, effort: null },
    ],
  },
];

describe('pace_improved', () => {
  const SLOW_WEEKS = repeatWeek(4, buildRunWeek(360));
  const FAST_WEEK = buildRunWeek(330);

  it.each([
    ['metric', 'You now run 5:30 /km at effort 60, 30 s faster than the month before'],
    ['imperial', 'You now run 8:51 /mi at effort 60, 48 s faster than the month before'],
  ])('names the %s pace and its change', (units, expectedText) => {
    const weeks = [...SLOW_WEEKS, ...repeatWeek(3, FAST_WEEK)];

    expect(buildLastInsight(weeks, units).tip).toContain(expectedText);
  });

  it('does not apply to a change under 5%', () => {
    const weeks = [...SLOW_WEEKS, ...repeatWeek(4, buildRunWeek(343))];

    expect(listTipWeekIndexes(weeks, 'pace_improved')).toEqual([]);
  });

  it('does not apply while a caution has not cleared', () => {
    const weeks = [...SLOW_WEEKS, FAST_WEEK, ...repeatWeek(2, [...FAST_WEEK, ...HARD_DAYS])];

    expect(listTipWeekIndexes(weeks, 'pace_improved')).toEqual([]);
  });

  it('does not apply to a week without a matching run', () => {
    const weeks = [...SLOW_WEEKS, ...repeatWeek(2, FAST_WEEK), [...FAST_WEEK, ...HARD_DAYS]];

    expect(listTipWeekIndexes([...weeks, [{ type: 'walk' }]], 'pace_improved')).toEqual([]);
  });

  it('skips the next 4 reports', () => {
    const weeks = Array.from({ length: 12 }, (_, index) => buildRunWeek(450 - 10 * index));

    expect(listTipWeekIndexes(weeks, 'pace_improved')).toEqual([6, 11]);
  });
});

describe('low_load_ratio', () => {
  const buildWeeks = (...weeklyMinutes) => weeklyMinutes.map((minutes) => [{ minutes }]);

  it('names the load ratio', () => {
    expect(buildLastInsight(buildWeeks(60, 60, 30)).tip).toContain('0.5× your usual');
  });

  it('does not apply when the previous target was missed too', () => {
    expect(listTipWeekIndexes(buildWeeks(60, 50, 20), 'low_load_ratio')).toEqual([]);
  });

  it('does not apply when the target was met', () => {
    const weeks = [...repeatWeek(2, [{ effort: 80 }]), [{ minutes: 60, effort: 40 }]];

    expect(listTipWeekIndexes(weeks, 'low_load_ratio')).toEqual([]);
  });

  it('does not apply when the sensor missed much of the week', () => {
    const weeks = [...buildWeeks(60), LOW_COVERAGE_WEEK, ...buildWeeks(60), LOW_COVERAGE_WEEK];

    expect(listTipWeekIndexes(weeks, 'low_load_ratio')).toEqual([]);
  });

  it('skips the second report after it', () => {
    expect(listTipWeekIndexes(buildWeeks(60, 60, 20, 60, 20), 'low_load_ratio')).toEqual([2]);
  });

  it('applies again in the third report after it', () => {
    expect(listTipWeekIndexes(buildWeeks(60, 60, 20, 60, 60, 20), 'low_load_ratio')).toEqual([
      2, 5,
    ]);
  });
});

describe('guideline_shortfall', () => {
  it('compares the active minutes with the guideline', () => {
    expect(buildLastInsight(repeatWeek(2, [{}])).tip).toContain('30 of the 150 active minutes');
  });

  it('does not suggest more of an effort that earns no active minutes', () => {
    expect(buildLastInsight(repeatWeek(2, [{ effort: 20 }])).tipTitle).toBe(
      'Try ten livelier minutes',
    );
  });

  it.each([
    ['after a week that met the guideline', [[{ minutes: 150 }], [{}]]],
    ['to strength weeks', repeatWeek(2, [{ type: 'strength' }])],
    ['when the sensor missed much of the week', repeatWeek(3, LOW_COVERAGE_WEEK)],
    ['after a caution tip', [[{}], HARD_DAYS, [{ minutes: 45 }]]],
    ['above the usual range', [[{ type: 'strength' }], [{}], [{ minutes: 45 }]]],
  ])('does not apply %s', (_, weeks) => {
    expect(listTipWeekIndexes(weeks, 'guideline_shortfall')).toEqual([]);
  });

  it('skips the next 8 reports', () => {
    expect(listTipWeekIndexes(repeatWeek(11, [{}]), 'guideline_shortfall')).toEqual([1, 10]);
  });
});

describe('target_streak', () => {
  const WEEK = [{ type: 'strength' }];

  it('counts the weeks on target', () => {
    expect(buildLastInsight(repeatWeek(4, WEEK)).tipTitle).toBe('3 weeks on target');
  });

  it('starts again after a miss', () => {
    const weeks = [...repeatWeek(3, WEEK), [], ...repeatWeek(3, WEEK)];

    expect(listTipWeekIndexes(weeks, 'target_streak')).toEqual([6]);
  });

  it('does not apply above the usual range', () => {
    const weeks = [...repeatWeek(3, WEEK), [{ type: 'strength', minutes: 42 }]];

    expect(listTipWeekIndexes(weeks, 'target_streak')).toEqual([]);
  });

  it('does not apply while a caution has not cleared', () => {
    const spacedHardDays = HARD_DAYS.map((day, index) => ({ ...day, dayIndex: 2 * index }));
    const weeks = [...repeatWeek(2, spacedHardDays), ...repeatWeek(2, HARD_DAYS)];

    expect(listTipWeekIndexes(weeks, 'target_streak')).toEqual([]);
  });

  it('skips the next 2 reports', () => {
    expect(listTipWeekIndexes(repeatWeek(7, WEEK), 'target_streak')).toEqual([3, 6]);
  });
});
