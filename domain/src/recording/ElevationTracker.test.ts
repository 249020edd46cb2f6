import { expect, it } from 'vitest';

import { buildEvents, buildFix, buildPause, trackEvents } from '../../test/recordingBuilders';
import { clamp } from '../math';

function buildBarometerEvents(endSecond, getAltitudeM) {
  return buildEvents(0, endSecond, (second) => ({
    kind: 'barometer',
    altitudeM: getAltitudeM(second),
  }));
}

function buildGpsEvents(endSecond, getAltitudeM) {
  return buildEvents(0, endSecond, (second) => buildFix(0, { altitudeM: getAltitudeM(second) }));
}

function measureGain(events) {
  return trackEvents(events).getFigures().elevGainM;
}

function getClimbAltitudeM(second) {
  return 500 + clamp((second - 20) * 0.1, 0, 300);
}

it.each([
  { source: 'the barometer', buildAltitudeEvents: buildBarometerEvents },
  { source: 'GPS', buildAltitudeEvents: buildGpsEvents },
])('counts a gradual 300 m climb from $source in full', ({ buildAltitudeEvents }) => {
  expect(measureGain(buildAltitudeEvents(3100, getClimbAltitudeM))).toBe(300);
});

it('ignores rises of less than 3 m', () => {
  expect(measureGain(buildBarometerEvents(600, (second) => 1.4 * Math.sin(second / 20)))).toBe(0);
});

it('sums separate climbs', () => {
  const events = buildBarometerEvents(79, (second) => [0, 10, 2, 7][Math.floor(second / 20)]);

  expect(measureGain(events)).toBe(15);
});

it('adds no gain for a climb during a pause', () => {
  const events = buildBarometerEvents(100, (second) => (second < 50 ? 100 : 400));

  expect(measureGain([...buildPause(40, 60), ...events])).toBe(0);
});

it.each([0, 50])('adds no gain for a wrong fix at second %d', (wrongSecond) => {
  const events = buildEvents(0, 200, (second) =>
    second === wrongSecond
      ? buildFix(5_000_000, { altitudeM: 0 })
      : buildFix(0, { altitudeM: 900 }),
  );

  expect(measureGain(events)).toBe(0);
});

it('adds no gain for a first GPS altitude that is 20 m too low', () => {
  expect(measureGain(buildGpsEvents(200, (second) => (second === 0 ? 80 : 100)))).toBe(0);
});

it('ignores GPS altitude while the barometer reports', () => {
  const events = [
    ...buildBarometerEvents(600, () => 20),
    ...buildGpsEvents(600, getClimbAltitudeM),
  ];

  expect(measureGain(events)).toBe(0);
});

it('continues from the same altitude when GPS takes over from the barometer', () => {
  const tracker = trackEvents([
    ...buildBarometerEvents(60, () => 20),
    ...buildGpsEvents(300, () => 95),
  ]);

  expect(tracker.getFigures().elevGainM).toBe(0);
  expect(tracker.buildTimeline().samples.at(-1).altM).toBe(20);
});
