import { calculateDistanceM, METERS_PER_DEGREE, projectCoordinate, type Coordinate } from '../geo';
import { roundTo, sumBy } from '../math';
import { buildRouteShape, type RouteShape } from './routeShape';
import type { Sample, Timeline } from '../schemas/timeline';

const PRIVACY_RADIUS_M = 200;
const CARD_ROUTE_POINT_COUNT = 80;

/** Returns `samples` as other users receive them: no heart rate, and nothing that locates them. */
export function anonymizeSamples(samples: Sample[]): Sample[] {
  const samplesWithoutHr = samples.map(({ hr, ...sample }) => sample);
  return centerRoute(hidePrivacyZones(makeAltitudeRelative(samplesWithoutHr)));
}

/** Returns the anonymized route that a post's card shows. */
export function buildSharedRouteShape({ samples, pauses }: Timeline): RouteShape | null {
  return buildRouteShape({ samples: anonymizeSamples(samples), pauses }, CARD_ROUTE_POINT_COUNT);
}

function isLocated(sample: Sample): sample is Sample & Coordinate {
  return typeof sample.lat === 'number' && typeof sample.lon === 'number';
}

function makeAltitudeRelative(samples: Sample[]): Sample[] {
  const startAltM = samples.find(({ altM }) => typeof altM === 'number')?.altM ?? 0;
  return samples.map((sample) =>
    typeof sample.altM === 'number'
      ? { ...sample, altM: roundTo(sample.altM - startAltM, 1) }
      : sample,
  );
}

/**
 * Keeps only the effort of every second near the start or the finish, also in mid-workout. The
 * cumulative fields skip those seconds, or they would give the path length to the hidden end.
 */
function hidePrivacyZones(samples: Sample[]): Sample[] {
  const start = samples.find(isLocated);
  const finish = samples.findLast(isLocated);
  if (!start || !finish) return samples;

  const countVisibleDistance = createVisibleCounter();
  const countVisibleSteps = createVisibleCounter();
  let isHidden = true;
  return samples.map((sample) => {
    // A sample without a position belongs with the last one that had a position.
    if (isLocated(sample)) {
      isHidden = [start, finish].some((end) => calculateDistanceM(end, sample) <= PRIVACY_RADIUS_M);
    }
    const distanceM = countVisibleDistance(sample.distanceM, isHidden);
    const steps = countVisibleSteps(sample.steps, isHidden);
    return isHidden ? { t: sample.t, effort: sample.effort } : { ...sample, distanceM, steps };
  });
}

/** Takes the successive values of a cumulative field, and returns them without the hidden part. */
type VisibleCounter = (total: number | null | undefined, isHidden: boolean) => number | undefined;

function createVisibleCounter(): VisibleCounter {
  let previousTotal = 0;
  let visibleTotal = 0;
  return (total, isHidden) => {
    if (typeof total !== 'number') return undefined;
    const increase = Math.max(0, total - previousTotal);
    previousTotal += increase;
    if (!isHidden) visibleTotal += increase;
    return roundTo(visibleTotal, 1);
  };
}

/** Moves the route's mean position to 0,0, where a degree is equally long in both directions. */
function centerRoute(samples: Sample[]): Sample[] {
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
