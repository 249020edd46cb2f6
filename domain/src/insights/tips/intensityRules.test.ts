import { describe, expect, it } from 'vitest';

import { buildLastInsight, listTipWeekIndexes, repeatWeek } from '../../../test/insightBuilders';

describe('consecutive_hard_days', () => {
  const buildHardWeek = (...dayIndexes) =>
    dayIndexes.map((dayIndex) => ({ dayIndex, minutes: 10, effort: 90 }));

  it('names the two days', () => {
    expect(buildLastInsight(repeatWeek(2, buildHardWeek(1, 2))).tip).toContain(
      'Tuesday and Wednesday were both hard days, with 20m in zones 4 and 5',
    );
  });

  it('pairs Monday with the Sunday of the prior week', () => {
    expect(buildLastInsight([buildHardWeek(6), buildHardWeek(0)]).tip).toContain(
      'Monday and the Sunday before it',
    );
  });

  it('does not apply with a day between them', () => {
    const weeks = repeatWeek(2, buildHardWeek(1, 3));

    expect(listTipWeekIndexes(weeks, 'consecutive_hard_days')).toEqual([]);
  });

  it('skips the next 8 reports', () => {
    const weeks = repeatWeek(11, buildHardWeek(1, 2));

    expect(listTipWeekIndexes(weeks, 'consecutive_hard_days')).toEqual([1, 10]);
  });

  it('is followed up during its cooldown', () => {
    expect(buildLastInsight(repeatWeek(3, buildHardWeek(1, 2))).followUp).toEqual({
      isCleared: false,
      text: 'Two hard days fell back to back again.',
    });
  });
});

describe('high_intensity_ratio', () => {
  const buildWeek = (hardMinutes, easyMinutes, options = {}) => [
    { isMeasured: true, minutes: hardMinutes, effort: 75, ...options },
    { isMeasured: true, minutes: easyMinutes, effort: 50, dayIndex: 3, ...options },
  ];

  it('names the share of zones 4 and 5', () => {
    expect(buildLastInsight(repeatWeek(2, buildWeek(36, 54))).tip).toContain('You spent 40%');
  });

  it.each([
    ['at exactly 30%', buildWeek(27, 63)],
    ['under 90 minutes', buildWeek(36, 53)],
    ['to estimated workouts', buildWeek(36, 54, { isMeasured: false })],
    ['to HIIT', buildWeek(36, 54, { type: 'hiit' })],
  ])('does not apply %s', (_, week) => {
    expect(listTipWeekIndexes(repeatWeek(2, week), 'high_intensity_ratio')).toEqual([]);
  });

  it('skips the next 8 reports', () => {
    const weeks = repeatWeek(11, buildWeek(36, 54));

    expect(listTipWeekIndexes(weeks, 'high_intensity_ratio')).toEqual([1, 10]);
  });

  it('is not cleared by a short week that is just as hard', () => {
    const weeks = [...repeatWeek(2, buildWeek(36, 54)), buildWeek(20, 20)];

    expect(buildLastInsight(weeks).followUp.isCleared).toBe(false);
  });
});
