import { describe, expect, it } from 'vitest';

import { calculateDisplayedDeltaPct, compareTotals, describePaceChange } from './changes';
import { buildWorkout } from '../../test/builders';
import { sumWorkouts } from '../workout/totals';

describe('calculateDisplayedDeltaPct', () => {
  it('compares the whole points that the screen shows', () => {
    expect(calculateDisplayedDeltaPct({ effortPoints: 26.6, priorEffortPoints: 25.4 })).toBe(8);
  });

  it('is null after a week that shows 0 points', () => {
    expect(calculateDisplayedDeltaPct({ effortPoints: 30, priorEffortPoints: 0.4 })).toBeNull();
  });
});

describe('compareTotals', () => {
  function findComparison(label, upload, priorUpload, units = 'metric') {
    const totals = sumWorkouts([buildWorkout(upload)]);
    const priorTotals = sumWorkouts(priorUpload ? [buildWorkout(priorUpload)] : []);
    return compareTotals(totals, priorTotals, units).find((total) => total.label === label);
  }

  it('subtracts the rounded distances in the user’s units', () => {
    const distance = findComparison(
      'Distance',
      { distanceM: 8150 },
      { distanceM: 6500 },
      'imperial',
    );

    expect(distance).toMatchObject({ value: '5.1', unit: 'mi', change: '+1.1 mi' });
  });

  it('subtracts the rounded minutes', () => {
    expect(findComparison('Time', { durationSec: 1820 }, { durationSec: 1840 }).change).toBe('−1m');
  });

  it('has no change for an equal figure', () => {
    expect(findComparison('Workouts', {}, {}).change).toBeNull();
  });

  it('has no change after an empty week', () => {
    expect(findComparison('Workouts', {}, null).change).toBeNull();
  });

  it('leaves out the distance when neither week has any', () => {
    expect(findComparison('Distance', {}, {})).toBeUndefined();
  });
});

it.each([
  ['metric', '20 s faster than the month before'],
  ['imperial', '31 s faster than the month before'],
])('describes a pace change as the difference of the %s paces shown', (units, expectedText) => {
  expect(describePaceChange(338.4, 357.6, units)).toBe(expectedText);
});
