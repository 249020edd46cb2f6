import { expect, it } from 'vitest';

import { buildEvent, buildPause, buildStep, trackEvents } from '../../test/recordingBuilders';

const LAP = { kind: 'lap' };
const NEXT_STEP = { kind: 'nextStep' };
const PLAN_STEPS = [
  buildStep({ name: 'Warm-up', durationSec: 60, targetLow: 40, targetHigh: 55 }),
  buildStep({ name: 'Squats', reps: 12, targetLow: 60, targetHigh: 75 }),
];

it('divides the workout at each lap, in active seconds', () => {
  const tracker = trackEvents([...buildPause(10, 30), buildEvent(50, LAP)], { endSecond: 100 });

  expect(tracker.buildTimeline().laps).toEqual([
    { index: 0, startT: 0, endT: 30 },
    { index: 1, startT: 30, endT: 80 },
  ]);
});

it('counts a double tap as one lap', () => {
  const tracker = trackEvents([buildEvent(30.9, LAP), buildEvent(31.1, LAP)], { endSecond: 40 });

  expect(tracker.getFigures()).toMatchObject({ lapNumber: 2, lapDurationSec: 10, lastLapSec: 30 });
});

it('skips no step on a double tap', () => {
  const events = [buildEvent(30, NEXT_STEP), buildEvent(30.2, NEXT_STEP)];

  const tracker = trackEvents(events, { planSteps: [buildStep(), buildStep()] });

  expect(tracker.getFigures().stepIndex).toBe(1);
});

it('stops dividing at 1,000 laps', () => {
  const events = Array.from({ length: 1200 }, (_, second) => buildEvent(second, LAP));

  expect(trackEvents(events).buildTimeline().laps).toHaveLength(1000);
});

it('ends a timed step by itself and waits in a rep step', () => {
  const tracker = trackEvents([], { planSteps: PLAN_STEPS, endSecond: 600 });

  expect(tracker.getFigures()).toMatchObject({ step: { name: 'Squats' }, stepDurationSec: 540 });
});

it('does not run down a timed step during a pause', () => {
  const tracker = trackEvents(buildPause(30, 600), { planSteps: PLAN_STEPS });

  expect(tracker.getFigures().step.name).toBe('Warm-up');
});

it('saves one lap and one target for each step, and no target after the plan', () => {
  const events = [buildEvent(90, NEXT_STEP)];

  const timeline = trackEvents(events, { planSteps: PLAN_STEPS, endSecond: 100 }).buildTimeline();

  expect(timeline.laps.map((lap) => lap.endT)).toEqual([60, 90, 100]);
  expect(timeline.targets).toEqual([
    { startT: 0, endT: 60, targetLow: 40, targetHigh: 55 },
    { startT: 60, endT: 90, targetLow: 60, targetHigh: 75 },
  ]);
});

it('saves a target zone as one target for the whole workout', () => {
  expect(trackEvents([], { targetZone: 4, endSecond: 100 }).buildTimeline().targets).toEqual([
    { startT: 0, endT: 100, targetLow: 70, targetHigh: 84 },
  ]);
});
