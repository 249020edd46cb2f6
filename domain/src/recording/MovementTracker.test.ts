import { expect, it } from 'vitest';

import {
  buildEvent,
  buildEvents,
  buildFix,
  buildPause,
  trackEvents,
} from '../../test/recordingBuilders';

const THOUSAND_STEPS = buildEvent(500, { kind: 'steps', addedStepCount: 1000 });

it.each([
  { type: 'run', indoor: true, expected: 1050 },
  { type: 'walk', indoor: true, expected: 750 },
  { type: 'strength', indoor: true, expected: null },
  { type: 'run', indoor: false, expected: null },
])(
  'converts 1,000 steps of a $type with indoor $indoor to $expected m',
  ({ expected, ...setup }) => {
    expect(trackEvents([THOUSAND_STEPS], setup).getFigures().distanceM).toBe(expected);
  },
);

it('spreads steps that arrive in one late reading over their time', () => {
  const { samples } = trackEvents([THOUSAND_STEPS]).buildTimeline();

  expect([samples[0].steps, samples[249].steps, samples[499].steps]).toEqual([2, 500, 1000]);
});

it('counts no steps during a pause', () => {
  const steps = buildEvents(1, 100, () => ({ kind: 'steps', addedStepCount: 2 }));

  expect(trackEvents([...steps, ...buildPause(20, 70)]).getFigures().steps).toBe(100);
});

it('counts every step of a late reading that follows a pause', () => {
  expect(trackEvents([...buildPause(10, 200), THOUSAND_STEPS]).getFigures().steps).toBe(1000);
});

it('spreads the distance of a gap between fixes over its seconds', () => {
  const tracker = trackEvents([buildEvent(0, buildFix(0)), buildEvent(4, buildFix(12))]);

  expect(tracker.buildTimeline().samples.map((sample) => sample.distanceM)).toEqual([3, 6, 9, 12]);
});

it('stores no position for the second that a pause divides', () => {
  const events = [
    buildEvent(1.2, buildFix(3)),
    ...buildPause(1.4, 60),
    buildEvent(61, buildFix(900)),
  ];

  const { samples } = trackEvents(events, { endSecond: 62 }).buildTimeline();

  expect(samples.map((sample) => sample.lat)).toEqual([undefined, undefined, 0.00809]);
});

it('takes the current speed from the last 15 seconds', () => {
  const events = buildEvents(0, 80, (second) => buildFix(Math.max(0, second - 60) * 4));

  expect(trackEvents(events).getFigures().speedMps).toBeCloseTo(4);
});

it('shows no speed or signal once fixes stop arriving', () => {
  const events = buildEvents(0, 60, (second) => buildFix(second * 3));

  expect(trackEvents(events, { endSecond: 80 }).getFigures()).toMatchObject({
    speedMps: null,
    hasGpsSignal: false,
  });
});

it('averages speed over whole seconds, as the saved workout does', () => {
  const tracker = trackEvents([buildEvent(0, buildFix(0)), buildEvent(4.5, buildFix(12))]);

  expect(tracker.getFigures().avgSpeedMps).toBe(3);
});
