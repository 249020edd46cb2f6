import { expect, it } from 'vitest';

import { formatPlanSummary, formatStepGoal, getStepZone } from './plan';

function buildStep(fields) {
  return {
    id: 'step',
    name: 'Step',
    durationSec: null,
    reps: null,
    targetLow: 50,
    targetHigh: 60,
    ...fields,
  };
}

it.each([
  [{ durationSec: 45 }, '45 sec'],
  [{ durationSec: 240 }, '4 min'],
  [{ durationSec: 135 }, '2 min 15 sec'],
  [{ durationSec: 5400 }, '1 h 30 min'],
  [{ reps: 1 }, '1 rep'],
  [{ reps: 12, durationSec: 45 }, '12 reps in 45 sec'],
  [{}, 'No time limit'],
])('formats the goal of the step %j as "%s"', (fields, expectedText) => {
  expect(formatStepGoal(buildStep(fields))).toBe(expectedText);
});

it('states the duration of a plan whose steps are all timed', () => {
  const steps = [buildStep({ durationSec: 600 }), buildStep({ durationSec: 240 })];

  expect(formatPlanSummary(steps)).toBe('2 steps · 14 min');
});

it('states reps and no duration for a plan with an untimed step', () => {
  const steps = [buildStep({ durationSec: 600 }), buildStep({ reps: 12 })];

  expect(formatPlanSummary(steps)).toBe('2 steps · 12 reps');
});

it('assigns a step that spans zones to the zone at its middle', () => {
  expect(getStepZone(buildStep({ targetLow: 55, targetHigh: 75 }))).toBe(3);
});
