import fc from 'fast-check';
import { expect, it } from 'vitest';

import { countQualifyingSeconds, countQualifyingSecondsFromSummary } from './progress';
import { buildManualUpload, buildSensorUpload, buildWorkout } from '../../test/builders';
import { buildChallengeFields } from '../../test/challengeBuilders';
import { formatInstant } from '../clock';
import { buildTimeline } from '../workout/timeline';

const WORKOUT_START_TIME = Date.parse(buildManualUpload().startedAt);

function countSeconds(goalOverrides, upload) {
  return countQualifyingSeconds(
    buildChallengeFields(goalOverrides),
    buildWorkout(upload),
    buildTimeline(upload),
  );
}

const effortArbitrary = fc.oneof(fc.nat(100), fc.constantFrom(0, 50, 60, 70, 85));
const instantArbitrary = fc
  .integer({ min: -300_000, max: 600_000 })
  .map((offsetMs) => formatInstant(WORKOUT_START_TIME + offsetMs));
const uploadArbitrary = fc
  .record({
    segments: fc.array(
      fc.record({
        durationSec: fc.integer({ min: 60, max: 90 }),
        effort: fc.option(effortArbitrary),
      }),
      { minLength: 1, maxLength: 3 },
    ),
    pauses: fc.array(fc.record({ t: fc.nat(60), durationSec: fc.nat(100) }), { maxLength: 3 }),
    source: fc.constantFrom('sensor', 'gps'),
    estimatedEffort: effortArbitrary,
  })
  .map(({ segments, ...overrides }) => buildSensorUpload(segments, overrides));

it('does not count seconds without a reading, even at minEffort 0', () => {
  const upload = buildSensorUpload([
    { durationSec: 40, effort: 0 },
    { durationSec: 25, effort: null },
  ]);

  expect(countSeconds({ minEffort: 0 }, upload)).toBe(40);
});

it('does not count what follows a pause across the end of the window', () => {
  const upload = buildManualUpload({ pauses: [{ t: 300, durationSec: 3600 }] });

  expect(countSeconds({ endsAt: '2027-01-06T09:00:00Z' }, upload)).toBe(300);
});

it('adds up two pauses before the same sample', () => {
  const pause = { t: 60, durationSec: 120 };
  const upload = buildManualUpload({ pauses: [pause, pause] });

  expect(countSeconds({ endsAt: '2027-01-06T08:10:00Z' }, upload)).toBe(360);
});

it('counts each second in exactly one of two adjacent windows', () => {
  fc.assert(
    fc.property(uploadArbitrary, instantArbitrary, (upload, boundary) => {
      const splitSec =
        countSeconds({ endsAt: boundary }, upload) + countSeconds({ startsAt: boundary }, upload);

      expect(splitSec).toBe(countSeconds({}, upload));
    }),
  );
});

it('gives the same count from the summary as from the samples', () => {
  const goalArbitrary = fc.record(
    { minEffort: effortArbitrary, startsAt: instantArbitrary, endsAt: instantArbitrary },
    { requiredKeys: ['minEffort'] },
  );
  fc.assert(
    fc.property(uploadArbitrary, goalArbitrary, (upload, goal) => {
      const summarySec = countQualifyingSecondsFromSummary(
        buildChallengeFields(goal),
        buildWorkout(upload),
      );
      fc.pre(summarySec !== null);

      expect(summarySec).toBe(countSeconds(goal, upload));
    }),
  );
});

it('needs no samples when minEffort is the start of a zone', () => {
  const workout = buildWorkout(buildSensorUpload([{ durationSec: 90, effort: 90 }]));

  expect(countQualifyingSecondsFromSummary(buildChallengeFields(), workout)).toBe(90);
});
