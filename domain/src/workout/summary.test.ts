import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildManualUpload, buildSensorUpload } from '../../test/builders';
import { calculateSum, sumBy } from '../math';
import { summarizeWorkout } from './summary';
import { buildTimeline } from './timeline';

function summarizeUpload(upload) {
  return summarizeWorkout(upload, buildTimeline(upload).samples);
}

describe('a manual workout of 30 minutes at effort 80', () => {
  const summary = summarizeUpload(buildManualUpload({ durationSec: 1800, estimatedEffort: 80 }));

  it('earns 24 points', () => {
    expect(summary.effortPoints).toBe(24);
  });

  it('has all time in zone 4', () => {
    expect(summary.zoneSec).toEqual([0, 0, 0, 1800, 0]);
  });

  it('takes calories from MET', () => {
    expect(summary.calories).toBe(486);
  });
});

describe('a sensor workout with a gap', () => {
  const summary = summarizeUpload(
    buildSensorUpload([
      { durationSec: 60, effort: 100 },
      { durationSec: 600, effort: null },
    ]),
  );

  it('earns no points for the gap', () => {
    expect(summary.effortPoints).toBe(1);
  });

  it('leaves the gap out of the averages', () => {
    expect(summary).toMatchObject({ avgEffort: 100, avgHr: 187 });
  });
});

it('replaces measured effort with the estimate of a gps workout', () => {
  const upload = buildSensorUpload([{ durationSec: 60, effort: 90 }], {
    source: 'gps',
    estimatedEffort: 55,
  });

  expect(summarizeUpload(upload).zoneSec).toEqual([0, 60, 0, 0, 0]);
});

it('puts every measured second in exactly one zone', () => {
  const segment = fc.record({ durationSec: fc.nat(50), effort: fc.option(fc.nat(100)) });
  fc.assert(
    fc.property(fc.array(segment), (segments) => {
      const measuredSec = sumBy(segments, ({ effort, durationSec }) =>
        effort === null ? 0 : durationSec,
      );

      expect(calculateSum(summarizeUpload(buildSensorUpload(segments)).zoneSec)).toBe(measuredSec);
    }),
  );
});
