import { expect, it } from 'vitest';

import { buildEvents, buildFix, buildPause, trackEvents } from '../../test/recordingBuilders';

function measureDistance(events, setup = {}) {
  return trackEvents(events, setup).getFigures().distanceM;
}

/** Returns 100 s at 3 m/s, with the fix of `wrongSecond` 5,000 km away. */
function buildRun(wrongSecond = -1) {
  return buildEvents(0, 100, (second) => buildFix(second === wrongSecond ? 5_000_000 : second * 3));
}

it('sums the distance between fixes', () => {
  expect(measureDistance(buildRun())).toBe(300);
});

it('adds no distance for movement during a pause', () => {
  expect(measureDistance([...buildPause(20, 70), ...buildRun()])).toBe(150);
});

it('adds no distance for one fix thousands of kilometers away', () => {
  expect(measureDistance(buildRun(50))).toBe(300);
});

it('measures the run after a wrong first fix', () => {
  expect(measureDistance(buildRun(0))).toBe(297);
});

it('leaves a wrong first fix off the map', () => {
  expect(trackEvents(buildRun(0)).buildTimeline().samples[0].lat).toBeUndefined();
});

it('continues after a lasting shift in position without adding the shift', () => {
  const events = buildEvents(0, 100, (second) => buildFix(second * 3 + (second < 50 ? 0 : 2000)));

  expect(measureDistance(events)).toBe(297);
});

it.each([
  { type: 'cycle', speedMps: 18, expected: 1800 },
  { type: 'cycle', speedMps: null, expected: 0 },
  { type: 'run', speedMps: 18, expected: 0 },
])(
  'measures $expected m for a $type at 18 m/s whose receiver reports $speedMps',
  ({ type, speedMps, expected }) => {
    const events = buildEvents(0, 100, (second) => buildFix(second * 18, { speedMps }));

    expect(measureDistance(events, { type })).toBe(expected);
  },
);
