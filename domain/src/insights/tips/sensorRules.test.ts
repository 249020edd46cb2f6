import { describe, expect, it } from 'vitest';

import { TEST_PROFILE } from '../../../test/builders';
import { buildLastInsight, listTipWeekIndexes, repeatWeek } from '../../../test/insightBuilders';

const FIRST_WEEK = [{ minutes: 1 }];

describe('max_hr_exceeded', () => {
  const EXCESS_WEEK = [
    { isMeasured: true, minutes: 1, effort: 100, profile: { ...TEST_PROFILE, maxHr: 180 } },
  ];

  it('compares the heart rate with the profile’s maximum', () => {
    expect(buildLastInsight([FIRST_WEEK, EXCESS_WEEK]).tip).toContain(
      '187 bpm for 30 seconds, above your profile’s maximum of 180',
    );
  });

  it('skips the next 4 reports', () => {
    const weeks = [FIRST_WEEK, ...repeatWeek(6, EXCESS_WEEK)];

    expect(listTipWeekIndexes(weeks, 'max_hr_exceeded')).toEqual([1, 6]);
  });

  it('does not apply when a later workout has a raised maximum', () => {
    const week = [...EXCESS_WEEK, { dayIndex: 3, profile: { ...TEST_PROFILE, maxHr: 190 } }];

    expect(listTipWeekIndexes([FIRST_WEEK, week], 'max_hr_exceeded')).toEqual([]);
  });

  it('gets no follow-up, because it is not a caution', () => {
    expect(buildLastInsight([FIRST_WEEK, EXCESS_WEEK, [{}]]).followUp).toBeNull();
  });
});

describe('low_sensor_coverage', () => {
  function buildSensorWorkout(measuredPct: number) {
    return {
      segments: [
        { durationSec: 6 * measuredPct, effort: 50 },
        { durationSec: 6 * (100 - measuredPct), effort: null },
      ],
    };
  }

  it('names the time without a signal', () => {
    expect(buildLastInsight([FIRST_WEEK, [buildSensorWorkout(60)]]).tip).toContain(
      'no signal for 4m of the 10m',
    );
  });

  it.each([
    ['applies at 69% measured', [buildSensorWorkout(69)], [1]],
    ['does not apply at 70% measured', [buildSensorWorkout(70)], []],
    ['judges the week’s sensor workouts in total', [50, 90].map(buildSensorWorkout), []],
    ['ignores estimated workouts', [buildSensorWorkout(100), { minutes: 60 }], []],
  ])('%s', (_, week, expectedIndexes) => {
    expect(listTipWeekIndexes([FIRST_WEEK, week], 'low_sensor_coverage')).toEqual(expectedIndexes);
  });

  it('skips the next 4 reports', () => {
    const weeks = [FIRST_WEEK, ...repeatWeek(6, [buildSensorWorkout(60)])];

    expect(listTipWeekIndexes(weeks, 'low_sensor_coverage')).toEqual([1, 6]);
  });
});
