import { expect, it } from 'vitest';

import { calculateTargetTime } from './targetTime';

const targets = [{ startT: 0, endT: 4, targetLow: 70, targetHigh: 84 }];

function buildSamples(efforts) {
  return efforts.map((effort, t) => ({ t, effort }));
}

it('counts both ends of the range as on target', () => {
  const samples = buildSamples([69, 70, 84, 85]);

  expect(calculateTargetTime({ samples, targets })).toEqual({ below: 1, on: 2, above: 1 });
});

it('counts only seconds with both a reading and a target', () => {
  const samples = buildSamples([null, null, null, 75, 75]);

  expect(calculateTargetTime({ samples, targets })).toEqual({ below: 0, on: 1, above: 0 });
});
