import { z } from 'zod';

import { projectCoordinate, type Coordinate } from '../geo';
import { effortSchema, type Pause, type Sample, type Timeline } from '../schemas/timeline';

/** A longer time without a position breaks the line, because the path in between is unknown. */
const MAX_POSITION_GAP_SEC = 30;

/** Whole meters east and north of the route's first position, and the effort there. */
const routePointSchema = z.tuple([z.int(), z.int(), effortSchema.nullable()]);
export type RoutePoint = z.infer<typeof routePointSchema>;

/** A route without coordinates. Each segment is one unbroken line. */
export const routeShapeSchema = z.object({ segments: z.array(z.array(routePointSchema)) });
export type RouteShape = z.infer<typeof routeShapeSchema>;

type LocatedSample = Sample & Coordinate;

/** Returns the route in at most `maxPointCount` points, or null when the samples do not move. */
export function buildRouteShape(
  { samples, pauses }: Pick<Timeline, 'samples' | 'pauses'>,
  maxPointCount: number,
): RouteShape | null {
  const locatedSamples = samples.filter(isLocated);
  const [origin] = locatedSamples;
  if (!origin) return null;

  const sampleSegments = splitIntoSegments(locatedSamples, pauses);
  const endpoints = selectEvenly(
    sampleSegments.flatMap((segment) => selectEvenly(segment, 2)),
    Math.floor(maxPointCount / 2),
  );
  const selectedSamples = new Set(
    endpoints.concat(selectEvenly(locatedSamples, maxPointCount - endpoints.length)),
  );
  const segments = sampleSegments
    .map((segment) => segment.filter((sample) => selectedSamples.has(sample)))
    .filter((segment) => segment.length > 0)
    .map((segment) => segment.map((sample) => projectSample(sample, origin)));
  const hasMoved = segments.flat().some(([eastM, northM]) => eastM !== 0 || northM !== 0);
  return hasMoved ? { segments } : null;
}

/** Returns the point of the route's shape at second `t`, or null while the position is unknown. */
export function findRoutePoint(samples: Sample[], t: number): RoutePoint | null {
  const origin = samples.find(isLocated);
  const sample = samples.slice(Math.max(0, t - MAX_POSITION_GAP_SEC), t + 1).findLast(isLocated);
  return origin && sample ? projectSample(sample, origin) : null;
}

export function isLocated(sample: Sample): sample is LocatedSample {
  return typeof sample.lat === 'number' && typeof sample.lon === 'number';
}

function splitIntoSegments(samples: LocatedSample[], pauses: Pause[]): LocatedSample[][] {
  const resumeTimes = new Set(pauses.map((pause) => pause.t));
  const segments: LocatedSample[][] = [];
  for (const sample of samples) {
    const segment = segments.at(-1) ?? [];
    const previousSample = segment.at(-1);
    if (previousSample && isContinuous(previousSample.t, sample.t, resumeTimes)) {
      segment.push(sample);
    } else {
      segments.push([sample]);
    }
  }
  return segments;
}

function isContinuous(startT: number, endT: number, resumeTimes: Set<number>): boolean {
  if (endT - startT > MAX_POSITION_GAP_SEC) return false;
  for (let t = startT + 1; t <= endT; t += 1) {
    if (resumeTimes.has(t)) return false;
  }
  return true;
}

/** Returns at most `count` evenly spaced items, starting with the first and ending with the last. */
function selectEvenly<Item>(items: Item[], count: number): Item[] {
  const stride = (items.length - 1) / Math.max(1, count - 1);
  const indexes = new Set(Array.from({ length: count }, (_, index) => Math.round(index * stride)));
  return items.filter((_, index) => indexes.has(index));
}

function projectSample(sample: LocatedSample, origin: Coordinate): RoutePoint {
  const { eastM, northM } = projectCoordinate(sample, origin);
  return [Math.round(eastM), Math.round(northM), sample.effort];
}
