import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../clock';
import { EventLog } from './EventLog';
import { buildUpload, getFinishStatus } from './finish';
import { FakeClock } from '../../test/FakeClock';
import { buildCoordinate, buildFix, buildSetup, buildStep } from '../../test/recordingBuilders';
import { ACTIVITY_TYPES } from '../activity';
import { workoutUploadSchema } from '../schemas/workoutUpload';

function createLog(overrides = {}) {
  const setup = buildSetup(overrides);
  const clock = new FakeClock();
  clock.advanceTime(setup.startTimeMs - clock.now());
  return { clock, log: new EventLog({ setup, events: [] }, clock) };
}

function addAction(log, action) {
  log.advanceToNow();
  log.addEvent(action);
}

it.each([
  { description: 'a heart rate of 0', reading: { kind: 'heartRate', hr: 0 } },
  { description: 'a heart rate of 231', reading: { kind: 'heartRate', hr: 231 } },
  { description: 'a fix accurate to 26 m', reading: buildFix(0, { accuracyM: 26 }) },
  { description: 'a fix at 0,0', reading: buildFix(0, { lon: 0 }) },
  { description: 'an altitude of NaN', reading: { kind: 'barometer', altitudeM: NaN } },
])('ignores $description', ({ reading }) => {
  const { clock, log } = createLog();

  log.addReading(reading, clock.now());

  expect(log.events).toEqual([]);
});

it('ignores a fix from before the start', () => {
  const { clock, log } = createLog();

  log.addReading(buildFix(0), clock.now() - SECOND_MS);

  expect(log.events).toEqual([]);
});

it('does not log the fixes of a pause', () => {
  const { clock, log } = createLog();
  addAction(log, 'pause');
  clock.advanceTime(SECOND_MS);

  log.addReading(buildFix(0), clock.now());

  expect(log.events).toEqual([{ kind: 'pause', elapsedMs: 0 }]);
});

it('keeps counting after the clock is set back', () => {
  const { clock, log } = createLog();

  for (const deltaMs of [30 * SECOND_MS, -HOUR_MS, 40 * SECOND_MS]) {
    clock.advanceTime(deltaMs);
    log.advanceToNow();
  }

  expect(log.tracker.durationSec).toBe(70);
});

/** Records a zigzag at 5 m/s that is paused from 20.5 s to 30.5 s, and ends at 60 s. */
function recordZigzag(getDelaysSec) {
  const { clock, log } = createLog();
  const deliveries = Array.from({ length: 61 }, (_, fixSecond) =>
    getDelaysSec(fixSecond).map((delaySec) => ({ fixSecond, second: fixSecond + delaySec })),
  ).flat();
  for (let second = 0; second < 100; second += 1) {
    for (const { fixSecond } of deliveries.filter((delivery) => delivery.second === second)) {
      const fix = buildFix(0, buildCoordinate(fixSecond * 3, (fixSecond % 2) * 4));
      log.addReading(fix, log.setup.startTimeMs + fixSecond * SECOND_MS);
    }
    clock.advanceTime(500);
    if (second === 20) addAction(log, 'pause');
    if (second === 30) addAction(log, 'resume');
    clock.advanceTime(500);
  }
  addAction(log, 'pause');
  return log;
}

it('saves the same workout for late, repeated and out-of-order fixes as for punctual ones', () => {
  const expected = buildUpload(
    recordZigzag(() => [0]),
    50,
  );
  const delaysSec = fc.array(fc.nat(30), { minLength: 1, maxLength: 3 });

  expect(expected.distanceM).toBe(245);
  fc.assert(
    fc.property(fc.array(delaysSec, { minLength: 61, maxLength: 61 }), (delaysBySecond) => {
      const log = recordZigzag((second) => delaysBySecond[second]);
      expect(buildUpload(log, 50)).toEqual(expected);
    }),
  );
});

it('shows the full distance live when fixes arrive in batches that span a pause', () => {
  const log = recordZigzag((second) => [34 - (second % 35)]);

  expect(log.tracker.getFigures().distanceM).toBe(245);
});

function buildNumberArbitrary(min, max) {
  const invalidNumber = fc.oneof(fc.constantFrom(NaN, Infinity, -Infinity), fc.double());
  return fc.oneof({ arbitrary: fc.integer({ min, max }), weight: 6 }, invalidNumber);
}

const readingArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('heartRate'), hr: buildNumberArbitrary(0, 255) }),
  fc.record({ kind: fc.constant('barometer'), altitudeM: buildNumberArbitrary(-2000, 12_000) }),
  fc.record({ kind: fc.constant('steps'), addedStepCount: buildNumberArbitrary(-5, 2_000_000) }),
  fc.record({
    kind: fc.constant('location'),
    lat: buildNumberArbitrary(-1, 1),
    lon: buildNumberArbitrary(179, 181),
    accuracyM: buildNumberArbitrary(0, 30),
    speedMps: fc.option(buildNumberArbitrary(0, 50)),
    altitudeM: fc.option(buildNumberArbitrary(-2000, 12_000)),
  }),
);

const timeDeltaMsArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: -5000, max: 20_000 }), weight: 600 },
  { arbitrary: fc.integer({ min: -DAY_MS, max: 0 }), weight: 30 },
  fc.constant(DAY_MS),
);

const inputArbitrary = fc.record({
  clockDeltaMs: timeDeltaMsArbitrary,
  latencyMs: fc.oneof(fc.constantFrom(0, NaN), timeDeltaMsArbitrary),
  reading: readingArbitrary,
  action: fc.constantFrom('checkpoint', 'pause', 'resume', 'resume', 'lap', 'nextStep'),
});

const setupArbitrary = fc.record({
  type: fc.constantFrom(...ACTIVITY_TYPES),
  indoor: fc.boolean(),
  startTimeMs: fc.constantFrom(0, Date.UTC(2027, 0, 6)),
  planSteps: fc.array(
    fc.constantFrom(1, 30, null).map((durationSec) => buildStep({ durationSec })),
  ),
});

it('builds a valid upload whatever the sensors and the clock do', { timeout: 30_000 }, () => {
  const inputsArbitrary = fc.array(inputArbitrary, { minLength: 20, maxLength: 60 });
  fc.assert(
    fc.property(setupArbitrary, inputsArbitrary, (setup, inputs) => {
      const { clock, log } = createLog(setup);
      for (const { clockDeltaMs, latencyMs, reading, action } of inputs) {
        clock.advanceTime(clockDeltaMs);
        log.addReading(reading, clock.now() - latencyMs);
        addAction(log, action);
      }
      const status = getFinishStatus(log.tracker.getFigures());
      fc.pre(status !== 'tooShort');

      const upload = buildUpload(log, status === 'unmeasured' ? 50 : null);

      expect(workoutUploadSchema.safeParse(upload).error).toBeUndefined();
    }),
  );
});
