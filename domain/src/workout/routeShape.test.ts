import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { METERS_PER_DEGREE } from '../geo';
import { buildRouteShape, findRoutePoint, routeShapeSchema } from './routeShape';

/** Moves north at 1 m/s. */
function buildSamples(durationSec, hasPosition = (_t) => true) {
  return Array.from({ length: durationSec }, (_, t) =>
    hasPosition(t)
      ? { t, effort: 60, lat: 52 + t / METERS_PER_DEGREE, lon: 13 }
      : { t, effort: 60 },
  );
}

function listSegmentEnds({ segments }) {
  return segments.map((segment) => [segment[0][1], segment.at(-1)[1]]);
}

describe('buildRouteShape', () => {
  it('measures meters from the first position, in true proportions', () => {
    const samples = [
      { t: 0, effort: 40, lat: 60, lon: 10 },
      { t: 1, effort: null, lat: 60.001, lon: 10.001 },
    ];

    expect(buildRouteShape({ samples, pauses: [] }, 10).segments).toEqual([
      [
        [0, 0, 40],
        [56, 111, null],
      ],
    ]);
  });

  it('breaks exactly at a pause', () => {
    const timeline = { samples: buildSamples(1000), pauses: [{ t: 333, durationSec: 60 }] };

    expect(listSegmentEnds(buildRouteShape(timeline, 20))).toEqual([
      [0, 332],
      [333, 999],
    ]);
  });

  it('breaks where the position is unknown for a minute', () => {
    const samples = buildSamples(300, (t) => t < 100 || t >= 160);

    expect(buildRouteShape({ samples, pauses: [] }, 20).segments).toHaveLength(2);
  });

  it('joins fixes that are 10 seconds apart', () => {
    const samples = buildSamples(300, (t) => t % 10 === 0);

    expect(buildRouteShape({ samples, pauses: [] }, 20).segments).toHaveLength(1);
  });

  it.each([0, 1])('returns null for %i positions', (positionCount) => {
    const samples = buildSamples(60, (t) => t < positionCount);

    expect(buildRouteShape({ samples, pauses: [] }, 20)).toBeNull();
  });

  it('stays within maxPointCount for any pauses', () => {
    const samples = buildSamples(300);
    const pausesArbitrary = fc.array(fc.record({ t: fc.nat(300) }), {
      maxLength: 200,
      size: 'max',
    });

    fc.assert(
      fc.property(pausesArbitrary, fc.integer({ min: 4, max: 400 }), (pauses, maxPointCount) => {
        const shape = routeShapeSchema.parse(buildRouteShape({ samples, pauses }, maxPointCount));

        expect(shape.segments.flat().length).toBeLessThanOrEqual(maxPointCount);
      }),
    );
  });
});

describe('findRoutePoint', () => {
  it('returns the latest position', () => {
    const samples = buildSamples(60, (t) => t % 10 === 0);

    expect(findRoutePoint(samples, 25)).toEqual([0, 20, 60]);
  });

  it('returns null before the first fix', () => {
    const samples = buildSamples(60, (t) => t >= 30);

    expect(findRoutePoint(samples, 10)).toBeNull();
  });
});
