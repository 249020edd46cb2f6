import { getZone } from '@exerta/domain/zones';
import { area, line } from 'd3-shape';

import { getZoneColor, type ColorName } from '@/constants/theme';

/** A position in pixels. `color` applies to the part of the line that ends at it. */
export interface ColoredPoint {
  x: number;
  y: number;
  color: ColorName;
}

export interface ColoredLines {
  color: ColorName;
  lines: [x: number, y: number][][];
}

export function getEffortColor(effort: number | null): ColorName {
  return effort === null ? 'muted' : getZoneColor(getZone(effort));
}

/**
 * Splits `segments` where the color changes, and returns one group per color, hardest zone last.
 * A group is drawn as one path, so the SVG node count does not depend on the workout's length.
 */
export function groupLinesByColor(segments: ColoredPoint[][]): ColoredLines[] {
  const linesByColor = new Map<ColorName, ColoredLines['lines']>();
  for (const points of segments) {
    points.forEach((point, index) => {
      const previousPoint = points[index - 1];
      const lines = linesByColor.get(point.color) ?? [];
      if (previousPoint?.color !== point.color) {
        const start = previousPoint ?? point;
        lines.push([[start.x, start.y]]);
      }
      lines.at(-1)?.push([point.x, point.y]);
      linesByColor.set(point.color, lines);
    });
  }
  return [...linesByColor]
    .map(([color, lines]) => ({ color, lines }))
    .sort((first, second) => first.color.localeCompare(second.color));
}

export function buildLinePath({ lines }: ColoredLines): string {
  const buildPath = line().digits(1);
  return lines.map((points) => buildPath(points)).join('');
}

export function buildAreaPath({ lines }: ColoredLines, baselineY: number): string {
  const buildPath = area().y0(baselineY).digits(1);
  return lines.map((points) => buildPath(points)).join('');
}
