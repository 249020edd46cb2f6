import { expect, it } from 'vitest';

import { buildEvent, buildPause, trackEvents } from '../../test/recordingBuilders';

it('saves each pause at its active second', () => {
  const tracker = trackEvents([...buildPause(10, 30), ...buildPause(50, 55)], { endSecond: 100 });

  expect(tracker.buildTimeline().pauses).toEqual([
    { t: 10, durationSec: 20 },
    { t: 30, durationSec: 5 },
  ]);
});

it('keeps the fractions of a second on both sides of a pause', () => {
  expect(trackEvents(buildPause(10.6, 30), { endSecond: 39.4 }).durationSec).toBe(20);
});

it('pauses at 24 hours and cannot resume', () => {
  const tracker = trackEvents([buildEvent(90_000, { kind: 'resume' })], { endSecond: 91_000 });

  expect(tracker.getFigures()).toMatchObject({
    durationSec: 86_400,
    isPaused: true,
    isAtLimit: true,
  });
});
