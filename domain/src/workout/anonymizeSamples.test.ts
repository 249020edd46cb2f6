import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anonymizeSamples, buildSharedRouteShape } from './anonymizeSamples';
import { buildMetricSeries } from './metrics';
import { calculateDistanceM, METERS_PER_DEGREE } from '../geo';

/** Returns one sample at each of `offsetsM` east of `start`, with 100 steps a second. */
function buildSamples(offsetsM, start = { lat: 60, lon: 25 }) {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos((start.lat * Math.PI) / 180);
  let distanceM = 0;
  return offsetsM.map((eastM, t) => {
    distanceM += Math.abs(eastM - (offsetsM[t - 1] ?? 0));
    const lon = ((start.lon + eastM / metersPerLongitude + 180) % 360) - 180;
    return {
      t,
      hr: 150,
      effort: 70,
      lat: start.lat,
      lon,
      altM: 800 + t,
      distanceM,
      steps: 100 * t,
    };
  });
}

function listVisibleSamples(offsetsM, start?) {
  return anonymizeSamples(buildSamples(offsetsM, start)).filter(({ lat }) => lat !== undefined);
}

it('hides the positions within 200 m of the start and the finish', () => {
  const samples = listVisibleSamples([0, 199, 201, 799, 801, 1000]);

  expect(samples.map((sample) => sample.t)).toEqual([2, 3]);
});

it('hides a route where it passes its start again', () => {
  const samples = listVisibleSamples([0, 300, 50, 300, 1000]);

  expect(samples.map((sample) => sample.t)).toEqual([1, 3]);
});

it('keeps only the effort of a hidden second', () => {
  expect(anonymizeSamples(buildSamples([0, 500, 1000]))[0]).toEqual({ t: 0, effort: 70 });
});

it.each(['distanceM', 'steps'])('removes the cumulative %s from a route', (field) => {
  expect(listVisibleSamples([0, 500, 1000])[0]).not.toHaveProperty(field);
});

it('charts the speed of the visible seconds only', () => {
  const samples = anonymizeSamples(buildSamples([0, 150, 300, 450, 600, 750]));

  expect(buildMetricSeries(samples).speedMps).toEqual([null, null, 150, 150, null, null]);
});

it('makes the altitude relative to the start', () => {
  expect(listVisibleSamples([0, 100, 500, 1000])).toMatchObject([{ altM: 2 }]);
});

it('removes only the heart rate from an indoor workout', () => {
  expect(anonymizeSamples([{ t: 0, hr: 150, effort: 70, distanceM: 3, steps: 2 }])).toEqual([
    { t: 0, effort: 70, distanceM: 3, steps: 2 },
  ]);
});

it('removes a latitude that has no longitude', () => {
  expect(anonymizeSamples([{ t: 0, effort: 70, lat: 60 }])).toEqual([{ t: 0, effort: 70 }]);
});

it('gives no shape for a route that stays near its ends', () => {
  const samples = buildSamples([0, 150, 300]);

  expect(buildSharedRouteShape({ samples, pauses: [], laps: [], targets: [] })).toBeNull();
});

it('centers a route on 0,0 in its true size, wherever it was recorded', () => {
  const starts = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lon: fc.oneof(fc.constant(179.99), fc.double({ min: -180, max: 180, noNaN: true })),
  });

  fc.assert(
    fc.property(starts, (start) => {
      const distancesM = listVisibleSamples([0, 500, 1500, 2000], start).map((sample) =>
        Math.round(calculateDistanceM({ lat: 0, lon: 0 }, sample)),
      );

      expect(distancesM).toEqual([500, 500]);
    }),
  );
});
