import type { RoutePoint, RouteShape } from '@exerta/domain/workout/routeShape';
import { findExtent } from '@exerta/domain/workout/series';

import { getEffortColor, type ColoredPoint } from './coloredLines';

/** More points than this add no visible detail on a phone. */
export const MAX_ROUTE_POINT_COUNT = 800;

/** Leaves room for the line's width and a marker. */
const PADDING = 10;

/** Keeps the GPS noise of a workout in one spot from filling the map. */
const MIN_SPAN_M = 50;

export interface RouteLayout {
  width: number;
  height: number;
  pixelsPerMeter: number;
  segments: ColoredPoint[][];
  projectPoint: (point: RoutePoint) => ColoredPoint;
}

/** Centers `shape` in `width` × `height` pixels, north up, with one scale for both axes. */
export function buildRouteLayout(shape: RouteShape, width: number, height: number): RouteLayout {
  const points = shape.segments.flat();
  const east = findExtent(points.map(([eastM]) => eastM));
  const north = findExtent(points.map(([, northM]) => northM));
  const pixelsPerMeter = Math.min(
    (width - 2 * PADDING) / Math.max(east.max - east.min, MIN_SPAN_M),
    (height - 2 * PADDING) / Math.max(north.max - north.min, MIN_SPAN_M),
  );

  function projectPoint([eastM, northM, effort]: RoutePoint): ColoredPoint {
    return {
      x: width / 2 + (eastM - (east.min + east.max) / 2) * pixelsPerMeter,
      y: height / 2 - (northM - (north.min + north.max) / 2) * pixelsPerMeter,
      color: getEffortColor(effort),
    };
  }

  const segments = shape.segments.map((segment) => segment.map(projectPoint));
  return { width, height, pixelsPerMeter, segments, projectPoint };
}
