import { ZONES, type Zone } from '@exerta/domain/zones';

/** The arc opens downward: effort 0 is at the lower left, 50 at the top, 100 at the lower right. */
const SWEEP_RADIANS = (240 * Math.PI) / 180;

/** Returns the position of `effort` on an arc of `radius` that is centered on the origin. */
export function getArcPoint(effort: number, radius: number): { x: number; y: number } {
  const angle = (effort / 100 - 0.5) * SWEEP_RADIANS;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function buildArcPath(startEffort: number, endEffort: number, radius: number): string {
  const start = getArcPoint(startEffort, radius);
  const end = getArcPoint(endEffort, radius);
  const largeArcFlag = ((endEffort - startEffort) / 100) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** Returns the segment of `zone`, shortened so that round caps of `strokeWidth` leave a gap. */
export function buildZoneArcPath(zone: Zone, radius: number, strokeWidth: number): string {
  const { minEffort, maxEffort } = ZONES[zone];
  const effortInset = ((strokeWidth * 0.6) / (radius * SWEEP_RADIANS)) * 100;
  return buildArcPath(minEffort + effortInset, Math.min(maxEffort + 1, 100) - effortInset, radius);
}
