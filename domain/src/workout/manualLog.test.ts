import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createManualLogSchema, findOverlappingWorkout, previewManualLog } from './manualLog';
import { buildManualUpload, buildWorkout } from '../../test/builders';
import { workoutUploadSchema } from '../schemas/workoutUpload';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const FORM = {
  type: 'run',
  indoor: false,
  startTime: null,
  hours: '',
  minutes: '30',
  distance: '',
  effort: 80,
};

function parseForm(fields, units = 'metric') {
  return createManualLogSchema(units, NOW).safeParse({ ...FORM, ...fields });
}

describe('createManualLogSchema', () => {
  it('makes the workout end now by default', () => {
    expect(parseForm({ hours: '1', minutes: '15' }).data.startedAt).toBe(
      '2027-01-06T10:45:00.000Z',
    );
  });

  it.each([
    ['', '90'],
    ['1', ' 30 '],
    ['1,5', ''],
  ])('reads "%s" hours and "%s" minutes as 90 minutes', (hours, minutes) => {
    expect(parseForm({ hours, minutes }).data.durationSec).toBe(5400);
  });

  it('reads an imperial distance as miles', () => {
    expect(parseForm({ distance: '2' }, 'imperial').data.distanceM).toBe(3218.688);
  });

  it('stores no distance for an empty field', () => {
    expect(parseForm({}).data.distanceM).toBeNull();
  });

  it.each([
    [{ minutes: 'half' }, 'minutes', 'Enter a number'],
    [{ minutes: '0.5' }, 'minutes', 'at least a minute'],
    [{ hours: '24' }, 'hours', 'at most 24 hours'],
    [{ distance: '5000' }, 'distance', 'in kilometers'],
    [{ startTime: NOW }, 'startTime', 'in the future'],
    [{ startTime: Date.parse('1999-12-31') }, 'startTime', 'year 2000'],
  ])('rejects %j at the field %s', (fields, field, message) => {
    expect(parseForm(fields).error.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  it('accepts only what the server accepts', () => {
    const text = fc.oneof(fc.string(), fc.nat(30).map(String), fc.bigInt().map(String));

    fc.assert(
      fc.property(fc.record({ hours: text, minutes: text, distance: text }), (fields) => {
        const { data: log } = parseForm(fields);

        expect(log && workoutUploadSchema.safeParse(buildManualUpload(log)).error).toBeUndefined();
      }),
      { numRuns: 500 },
    );
  });
});

describe('previewManualLog', () => {
  it('previews 24 points for 30 minutes at effort 80', () => {
    expect(previewManualLog(FORM, NOW).effortPoints).toBe(24);
  });

  it('treats an invalid duration as 0', () => {
    expect(previewManualLog({ ...FORM, hours: '999999' }, NOW).durationSec).toBe(0);
  });
});

describe('findOverlappingWorkout', () => {
  const workout = buildWorkout({ startedAt: '2027-01-06T08:00:00Z', durationSec: 1800 });

  it('finds a workout that shares a minute', () => {
    const log = { startedAt: '2027-01-06T08:29:00Z', durationSec: 600 };

    expect(findOverlappingWorkout(log, [workout])).toBe(workout);
  });

  it('ignores a workout that ends as the log starts', () => {
    const log = { startedAt: '2027-01-06T08:30:00Z', durationSec: 600 };

    expect(findOverlappingWorkout(log, [workout])).toBeUndefined();
  });
});
