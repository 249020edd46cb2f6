import { expect, it } from 'vitest';

import {
  buildCoordinate,
  buildEvent,
  buildEvents,
  buildFix,
  buildPause,
  trackEvents,
} from '../../test/recordingBuilders';

function measureDistance(events, setup = {}) {
  return trackEvents(events, setup).getFigures().distanceM;
}

/** Returns 100 s north at 3 m/s. The fixes that `isWrong` selects are `errorM` too far east. */
function buildRun(isWrong = () => false, errorM = 5_000_000) {
  return buildEvents(0, 100, (second) =>
    buildFix(0, buildCoordinate(second * 3, isWrong(second) ? errorM : 0)),
  );
}

it('sums the distance between fixes', () => {
  expect(measureDistance(buildRun())).toBe(300);
});

it('adds no distance for movement during a pause', () => {
  expect(measureDistance([...buildPause(20, 70), ...buildRun()])).toBe(150);
});

it('adds no distance across a pause whose movement is too small to be a jump', () => {
  const events = [buildEvent(0, buildFix(0)), ...buildPause(2, 60), buildEvent(62, buildFix(20))];

  expect(measureDistance(events)).toBe(0);
});

it('adds no distance for one fix thousands of kilometers away', () => {
  expect(measureDistance(buildRun((second) => second === 50))).toBe(300);
});

it.each([50, 100, 150, 5_000_000])(
  'adds no distance for a first fix that is %i m off',
  (errorM) => {
    expect(measureDistance(buildRun((second) => second === 0, errorM))).toBe(297);
  },
);

it('adds no distance for a wrong first fix after a pause', () => {
  const events = [...buildPause(20, 70), ...buildRun((second) => second === 70, 80)];

  expect(measureDistance(events)).toBe(147);
});

it('leaves a wrong first fix off the map', () => {
  const { samples } = trackEvents(buildRun((second) => second === 0)).buildTimeline();

  expect(samples[0].lat).toBeUndefined();
});

it.each([80, 2000])('continues after a lasting shift of %i m without adding it', (errorM) => {
  expect(measureDistance(buildRun((second) => second >= 50, errorM))).toBe(297);
});

it('keeps the distance of a receiver that stalls and then catches up', () => {
  const events = buildEvents(0, 100, (second) =>
    buildFix(second > 50 && second < 56 ? 150 : second * 3),
  );

  expect(measureDistance(events)).toBe(300);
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
