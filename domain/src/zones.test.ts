import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateEffort } from './effort';
import { getZone, getZoneHeartRateRange } from './zones';

it.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [59, 2],
  [60, 3],
  [69, 3],
  [70, 4],
  [84, 4],
  [85, 5],
  [100, 5],
])('puts effort %i in zone %i', (effort, expectedZone) => {
  expect(getZone(effort)).toBe(expectedZone);
});

it('gives zone 2 as 123 to 135 bpm for a range of 60 to 187', () => {
  expect(getZoneHeartRateRange(2, { restingHr: 60, maxHr: 187 })).toEqual({
    minHr: 123,
    maxHr: 135,
  });
});

it('lists every heart rate in the range of the zone that its effort falls in', () => {
  const profiles = fc.record({
    restingHr: fc.integer({ min: 30, max: 110 }),
    maxHr: fc.integer({ min: 130, max: 230 }),
  });
  fc.assert(
    fc.property(profiles, (profile) => {
      for (let hr = profile.restingHr; hr <= profile.maxHr; hr += 1) {
        const range = getZoneHeartRateRange(getZone(calculateEffort(hr, profile)), profile);
        expect(hr).toBeGreaterThanOrEqual(range.minHr);
        expect(hr).toBeLessThanOrEqual(range.maxHr);
      }
    }),
  );
});
