import { describe, expect, it } from 'vitest';

import { buildLastInsight, listTipWeekIndexes, repeatWeek } from '../../../test/insightBuilders';

describe('long_run_spike', () => {
  /** Returns one week with a Monday run for each of `distancesKm`. */
  const buildWeeks = (...distancesKm) => distancesKm.map((km) => [{ distanceM: km * 1000 }]);

  it.each([
    ['applies to a run that is 20% and 1 km longer', [5, 5, 5, 5, 6], [4]],
    ['does not apply under 20%', [10, 10, 10, 10, 11.9], []],
    ['does not apply under 1 km', [3, 3, 3, 3, 3.9], []],
    ['needs four earlier runs', [5, 5, 5, 10], []],
    ['ignores a run from over 30 days before', [20, 5, 5, 5, 5, 10], [5]],
    ['has no cooldown', [5, 5, 5, 5, 7, 9], [4, 5]],
  ])('%s', (_, distancesKm, expectedIndexes) => {
    expect(listTipWeekIndexes(buildWeeks(...distancesKm), 'long_run_spike')).toEqual(
      expectedIndexes,
    );
  });

  it.each([
    ['metric', 'Monday’s 19.4 km was 29% beyond'],
    ['imperial', 'Monday’s 12.1 mi was 30% beyond'],
  ])('derives its percentage from the %s distances that it shows', (units, expectedText) => {
    expect(buildLastInsight(buildWeeks(15, 15, 15, 15, 19.4), units).tip).toContain(expectedText);
  });

  it('takes priority over load_spike', () => {
    const weeks = [...buildWeeks(5, 5, 5, 5), [{ minutes: 120, distanceM: 20_000 }]];

    expect(buildLastInsight(weeks)).toMatchObject({
      tipCode: 'long_run_spike',
      loadStatus: 'spike',
    });
  });

  it('is cleared by a week without another jump', () => {
    expect(buildLastInsight(buildWeeks(5, 5, 5, 5, 7, 5)).followUp.isCleared).toBe(true);
  });
});

describe('load_spike', () => {
  const SPIKE_WEEKS = [...repeatWeek(2, [{ minutes: 60 }]), [{ minutes: 120 }]];

  it('compares the week with the baseline', () => {
    expect(buildLastInsight(SPIKE_WEEKS).tip).toContain(
      '2.0× your usual, with 60 points against a recent average of 30',
    );
  });

  it('keeps the target from rising', () => {
    expect(buildLastInsight(SPIKE_WEEKS)).toMatchObject({ target: 27, nextTarget: 27 });
  });

  it('has no cooldown', () => {
    expect(listTipWeekIndexes([...SPIKE_WEEKS, [{ minutes: 180 }]], 'load_spike')).toEqual([2, 3]);
  });

  it('is cleared by an easier week', () => {
    expect(buildLastInsight([...SPIKE_WEEKS, [{ minutes: 60 }]]).followUp).toEqual({
      isCleared: true,
      text: 'Your load is no longer far above your usual.',
    });
  });
});
