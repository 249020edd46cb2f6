import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { KILOBYTE } from '../byteSize';
import { buildUpload, getFinishStatus } from './finish';
import {
  buildCoordinate,
  buildEvent,
  buildEvents,
  buildFix,
  buildHeartRates,
  buildSetup,
} from '../../test/recordingBuilders';

it.each([
  { durationSec: 59, measuredSec: 59, expected: 'tooShort' },
  { durationSec: 60, measuredSec: 0, expected: 'unmeasured' },
  { durationSec: 60, measuredSec: 29, expected: 'partlyMeasured' },
  { durationSec: 60, measuredSec: 30, expected: 'measured' },
])('is $expected with $measuredSec s of $durationSec s measured', ({ expected, ...figures }) => {
  expect(getFinishStatus(figures)).toBe(expected);
});

it.each([
  { estimatedEffort: null, expected: 'sensor' },
  { estimatedEffort: 0, expected: 'gps' },
])('has source $expected for the estimate $estimatedEffort', ({ estimatedEffort, expected }) => {
  const recording = { setup: buildSetup(), events: buildHeartRates(0, 60, 124) };

  expect(buildUpload(recording, estimatedEffort).source).toBe(expected);
});

it('refuses a workout with neither heart rate nor estimate', () => {
  const recording = { setup: buildSetup(), events: [buildEvent(60, { kind: 'pause' })] };

  expect(() => buildUpload(recording, null)).toThrow('estimatedEffort must be a number');
});

it('compresses an hour with every sensor and noisy readings to at most 80 KB', () => {
  const getNoise = (second) => Math.sin(second ** 2);
  const events = [
    (second) => ({
      kind: 'heartRate',
      hr: 150 + 20 * Math.sin(second / 90) + 2 * getNoise(second),
    }),
    (second) => ({
      kind: 'barometer',
      altitudeM: 300 + 40 * Math.sin(second / 200) + getNoise(second),
    }),
    (second) => ({ kind: 'steps', addedStepCount: Math.round(2.8 + getNoise(second + 1)) }),
    (second) =>
      buildFix(
        0,
        buildCoordinate(
          5_800_000 + 2 * second + getNoise(second),
          3 * second + getNoise(second + 2),
        ),
      ),
  ].flatMap((buildReading) => buildEvents(0, 3600, buildReading));

  const upload = buildUpload({ setup: buildSetup(), events }, null);

  expect(upload.distanceM).toBeGreaterThan(9000);
  expect(gzipSync(JSON.stringify(upload)).length).toBeLessThanOrEqual(80 * KILOBYTE);
});
