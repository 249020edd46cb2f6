import { calculateDistanceM, METERS_PER_DEGREE, projectCoordinate } from '../geo';
import { roundTo, sumBy } from '../math';
import { buildSpeedSeries } from './distances';
import { buildRouteShape, isLocated, type RouteShape } from './routeShape';
import type { SharedSample } from '../schemas/sharedWorkout';
import type { Sample, Timeline } from '../schemas/timeline';

const PRIVACY_RADIUS_M = 200;
const CARD_ROUTE_POINT_COUNT = 80;

/** Returns `samples` as other users receive them: no heart rate, and nothing that locates them. */
export function anonymizeSamples(samples: Sample[]): SharedSample[] {
  const samplesWithoutHr = samples.map(({ hr, ...sample }) => sample);
  return centerRoute(hidePrivacyZones(makeAltitudeRelative(samplesWithoutHr)));
}

/** Returns the anonymized route that a post's card shows. */
export function buildSharedRouteShape({ samples, pauses }: Timeline): RouteShape | null {
  return buildRouteShape({ samples: anonymizeSamples(samples), pauses }, CARD_ROUTE_POINT_COUNT);
}

function makeAltitudeRelative(samples: Sample[]): Sample[] {
  const startAltM = samples.find(({ altM }) => typeof altM === 'number')?.altM ?? 0;
  return samples.map((sample) =>
    typeof sample.altM === 'number'
      ? { ...sample, altM: roundTo(sample.altM - startAltM, 1) }
      : sample,
  );
}

/** Keeps only the effort of every second near the start or the finish, also in mid-workout. */
function hidePrivacyZones(samples: Sample[]): SharedSample[] {
  const start = samples.find(isLocated);
  const finish = samples.findLast(isLocated);
  if (!start || !finish) return samples;

  const speeds = buildSpeedSeries(samples);
  let isHidden = true;
  // At any visible position, a cumulative field would give the path length to a hidden end.
  return samples.map(({ distanceM, steps, ...sample }) => {
    // A sample without a position belongs with the last one that had a position.
    if (isLocated(sample)) {
      isHidden = [start, finish].some((end) => calculateDistanceM(end, sample) <= PRIVACY_RADIUS_M);
    }
    if (isHidden) return { t: sample.t, effort: sample.effort };
    const speedMps = speeds[sample.t] ?? null;
    return speedMps === null ? sample : { ...sample, speedMps: roundTo(speedMps, 3) };
  });
}

/** Moves the route's mean position to 0,0, where a degree is equally long in both directions. */
function centerRoute(samples: SharedSample[]): SharedSample[] {
  const origin = samples.find(isLocated) ?? { lat: 0, lon: 0 };
  const points = samples.filter(isLocated).map((sample) => projectCoordinate(sample, origin));
  const centerEastM = sumBy(points, (point) => point.eastM) / points.length;
  const centerNorthM = sumBy(points, (point) => point.northM) / points.length;

  return samples.map((sample) => {
    // A latitude or longitude on its own is still a real coordinate.
    if (!isLocated(sample)) return { ...sample, lat: undefined, lon: undefined };
    const { eastM, northM } = projectCoordinate(sample, origin);
    return {
      ...sample,
      lat: roundTo((northM - centerNorthM) / METERS_PER_DEGREE, 6),
      lon: roundTo((eastM - centerEastM) / METERS_PER_DEGREE, 6),
    };
  });
}
