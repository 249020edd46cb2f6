import { expect, it } from 'vitest';

import { TEST_PROFILE } from '../../test/builders';
import { buildEvent, buildHeartRates, buildPause, trackEvents } from '../../test/recordingBuilders';
import { summarizeWorkout } from '../workout/summary';

function getEfforts(tracker) {
  return tracker.buildTimeline().samples.map((sample) => sample.effort);
}

it('reads 124 bpm as effort 50', () => {
  expect(trackEvents(buildHeartRates(0, 10, 124)).getFigures().effort).toBe(50);
});

it('averages effort over five seconds', () => {
  const tracker = trackEvents([...buildHeartRates(0, 4, 60), ...buildHeartRates(5, 10, 187)]);

  expect(getEfforts(tracker)).toEqual([0, 0, 0, 0, 0, 20, 40, 60, 80, 100]);
});

it('restarts the average after a pause', () => {
  const tracker = trackEvents([
    ...buildHeartRates(0, 2, 60),
    ...buildPause(3, 20),
    ...buildHeartRates(20, 22, 187),
  ]);

  expect(getEfforts(tracker)).toEqual([0, 0, 0, 100, 100]);
});

it('holds the last reading for ten seconds and then leaves a gap', () => {
  const tracker = trackEvents(buildHeartRates(0, 0, 124), { endSecond: 12 });

  expect(getEfforts(tracker)).toEqual([50, 50, 50, 50, 50, 50, 50, 50, 50, 50, null, null]);
});

it('reports a silent monitor as lost', () => {
  const tracker = trackEvents(buildHeartRates(0, 5, 124), { endSecond: 16 });

  expect(tracker.getFigures()).toMatchObject({ monitorStatus: 'lost', hr: null, effort: null });
});

it('reports a monitor that never sent a reading as searching', () => {
  expect(trackEvents([], { endSecond: 60 }).getFigures().monitorStatus).toBe('searching');
});

it('gives the monitor time to reconnect after a pause', () => {
  const events = [...buildHeartRates(0, 5, 124), ...buildPause(5, 600)];

  expect(trackEvents(events, { endSecond: 605 }).getFigures().monitorStatus).toBe('searching');
});

it('follows the heart rate during a pause without earning points', () => {
  const events = [buildEvent(0, { kind: 'pause' }), ...buildHeartRates(1, 60, 124)];

  expect(trackEvents(events).getFigures()).toMatchObject({ effort: 50, effortPoints: 0 });
});

it('shows the points and calories that the saved workout will have', () => {
  const tracker = trackEvents(buildHeartRates(0, 590, 124), { endSecond: 900 });
  const expected = { effortPoints: 5, calories: 112 };

  const summary = summarizeWorkout(
    { type: 'run', source: 'sensor', profile: TEST_PROFILE },
    tracker.buildTimeline().samples,
  );

  expect(tracker.getFigures()).toMatchObject(expected);
  expect(summary).toMatchObject(expected);
});

it('keeps the trend of a ten-hour workout short', () => {
  expect(trackEvents([], { endSecond: 36_000 }).getFigures().effortTrend).toHaveLength(71);
});
