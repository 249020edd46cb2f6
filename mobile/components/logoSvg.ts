import { ZONE_NUMBERS } from '@exerta/domain/zones';

import { getZoneColor, type ThemeColors } from '@/constants/theme';

import { buildZoneArcPath, getArcPoint } from './charts/effortArc';

const RADIUS = 43;
const STROKE_WIDTH = 11;

/** Returns Exerta's mark as an SVG document. The app icons are rendered from it too. */
export function buildLogoSvg(colors: ThemeColors): string {
  const segments = ZONE_NUMBERS.map(
    (zone) =>
      `<path d="${buildZoneArcPath(zone, RADIUS, STROKE_WIDTH)}" stroke="${colors[getZoneColor(zone)]}"/>`,
  );
  const needleTip = getArcPoint(77, 26);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -62 100 100">
    <g fill="none" stroke-linecap="round" stroke-width="${STROKE_WIDTH}">
      ${segments.join('')}
      <path d="M 0 0 L ${needleTip.x} ${needleTip.y}" stroke="${colors.text}" stroke-width="6"/>
    </g>
    <circle r="8" fill="${colors.text}"/>
  </svg>`;
}
