import { expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../clock';
import { getMaxUnrecordedMinutes } from './recovery';
import {
  buildEvent,
  buildFix,
  buildHeartRates,
  buildSetup,
  trackEvents,
} from '../../test/recordingBuilders';

function buildWorkout(events) {
  return { setup: buildSetup(), figures: trackEvents(events, { endSecond: 120 }).getFigures() };
}

it.each([
  { description: 'had no monitor or GPS', events: [], expected: 60 },
  { description: 'had a monitor', events: buildHeartRates(0, 5, 124), expected: 0 },
  { description: 'had GPS', events: [buildEvent(1, buildFix(0))], expected: 0 },
  { description: 'was paused', events: [buildEvent(90, { kind: 'pause' })], expected: 0 },
])('allows $expected of 60 minutes for a workout that $description', ({ events, expected }) => {
  expect(getMaxUnrecordedMinutes(buildWorkout(events), HOUR_MS)).toBe(expected);
});

it('keeps the workout within 24 hours', () => {
  expect(getMaxUnrecordedMinutes(buildWorkout([]), 3 * DAY_MS)).toBe(1438);
});
