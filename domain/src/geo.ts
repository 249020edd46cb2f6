const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Along a meridian or the equator. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface Coordinate {
  lat: number;
  lon: number;
}

/** Returns the haversine distance. */
export function calculateDistanceM(start: Coordinate, end: Coordinate): number {
  const latitudeTerm = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns `point` on a flat map around `origin`, in true proportions and across the date line. */
export function projectCoordinate(
  point: Coordinate,
  origin: Coordinate,
): { eastM: number; northM: number } {
  const longitudeOffset = ((point.lon - origin.lon + 540) % 360) - 180;
  return {
    eastM: longitudeOffset * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}
