import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { TEST_PROFILE } from '../../test/builders';
import { buildInsights, buildLastInsight, repeatWeek } from '../../test/insightBuilders';
import { ACTIVITY_TYPES } from '../activity';

it('compares effort points with the prior week in percent', () => {
  expect(buildLastInsight([[{ minutes: 30 }], [{ minutes: 45 }]]).deltaPct).toBe(50);
});

it('splits the totals by activity, longest first', () => {
  const { activityTotals } = buildLastInsight([[{}, { type: 'strength', minutes: 90 }, {}]]);

  expect(activityTotals).toMatchObject([
    { type: 'strength', workoutCount: 1 },
    { type: 'run', workoutCount: 2 },
  ]);
});

describe('days', () => {
  it('divides a day’s points by zone', () => {
    const { days } = buildLastInsight([[{ effort: 40 }, { effort: 80 }]]);

    expect(days[0].zonePoints).toEqual([12, 0, 0, 24, 0]);
  });

  it.each([
    ['10 minutes in zone 5', [{ minutes: 10, effort: 85 }], true],
    ['9 minutes in zone 5', [{ minutes: 9, effort: 85 }], false],
    ['29 minutes in zone 4', [{ minutes: 29, effort: 70 }], false],
    ['two 15-minute workouts in zone 4', Array(2).fill({ minutes: 15, effort: 70 }), true],
  ])('decides whether a day with %s is hard', (_, week, isHard) => {
    expect(buildLastInsight([week]).days[0].isHard).toBe(isHard);
  });
});

describe('guideline', () => {
  it('counts vigorous minutes twice', () => {
    const { guideline } = buildLastInsight([[{ effort: 50 }, { effort: 60 }]]);

    expect(guideline).toEqual({ kind: 'activeMinutes', value: 90, goal: 150 });
  });

  it('counts each minute once toward 420 under age 18', () => {
    const { guideline } = buildLastInsight([
      [{ effort: 60, profile: { ...TEST_PROFILE, age: 17 } }],
    ]);

    expect(guideline).toEqual({ kind: 'youthActiveMinutes', value: 30, goal: 420 });
  });

  it('has the adult goal at age 18', () => {
    const { guideline } = buildLastInsight([[{ profile: { ...TEST_PROFILE, age: 18 } }]]);

    expect(guideline.goal).toBe(150);
  });

  it('counts active minutes when exactly half of the time is strength', () => {
    expect(buildLastInsight([[{ type: 'strength' }, {}]]).guideline.kind).toBe('activeMinutes');
  });

  it('counts strength days when over half of the time is strength', () => {
    const { guideline } = buildLastInsight([[{ type: 'strength' }, { type: 'strength' }, {}]]);

    expect(guideline).toEqual({ kind: 'strengthDays', value: 1, goal: 2 });
  });
});

it('compares peak efforts with the 12 preceding weeks only', () => {
  const buildPeakWeek = (effort) => [{ isMeasured: true, minutes: 1, effort }];
  const weeks = [buildPeakWeek(95), buildPeakWeek(85), ...repeatWeek(11, []), buildPeakWeek(90)];

  expect(buildLastInsight(weeks).peakEfforts).toEqual([
    { durationSec: 60, effort: 90, priorBestEffort: 85 },
  ]);
});

describe('records', () => {
  it('has none in the first week', () => {
    expect(buildLastInsight([[{ distanceM: 5000 }]]).records).toEqual([]);
  });

  it('has the biggest week', () => {
    expect(buildLastInsight([[{}], [{ minutes: 40 }]]).records).toEqual([
      { kind: 'week', points: 20, priorBestPoints: 15 },
    ]);
  });

  it('has the longest distance of each type', () => {
    const firstWeek = [{ distanceM: 5000 }, { type: 'cycle', distanceM: 20_000 }];

    expect(buildLastInsight([firstWeek, [{ distanceM: 6000 }]]).records).toMatchObject([
      { kind: 'distance', type: 'run', distanceM: 6000, priorBestDistanceM: 5000 },
    ]);
  });

  it('ignores a distance that is longer by under 200 m', () => {
    expect(buildLastInsight([[{ distanceM: 5000 }], [{ distanceM: 5199 }]]).records).toEqual([]);
  });
});

describe('the tips of any history', () => {
  const workoutArbitrary = fc.record({
    dayIndex: fc.nat(6),
    type: fc.constantFrom('run', 'run', ...ACTIVITY_TYPES),
    minutes: fc.integer({ min: 1, max: 4 }),
    effort: fc.nat(100),
    distanceM: fc.option(fc.nat(20_000)),
    isMeasured: fc.boolean(),
  });
  const weekArbitrary = fc
    .array(workoutArbitrary, { maxLength: 4 })
    .map((week) => week.sort((first, second) => first.dayIndex - second.dayIndex));

  it.each([
    ['have no missing value', /NaN|Infinity|undefined|null|^Your week /],
    ['name no week relative to the day of reading', /(last|this|next) week/i],
  ])('%s', (_, forbiddenPattern) => {
    fc.assert(
      fc.property(fc.array(weekArbitrary, { minLength: 1, maxLength: 8 }), (weeks) => {
        for (const { tipTitle, tip } of buildInsights(weeks, 'imperial')) {
          expect(`${tipTitle} ${tip}`).not.toMatch(forbiddenPattern);
        }
      }),
      { numRuns: 40 },
    );
  });
});
