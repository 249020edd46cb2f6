import { joinQuantity } from '@exerta/domain/format';
import { formatReportPace } from '@exerta/domain/insights/formatFigures';
import type { PaceTrend } from '@exerta/domain/schemas/insightReport';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Polyline, Svg } from 'react-native-svg';

import { useLayoutWidth } from '@/components/charts/useLayoutWidth';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useUser } from '@/hooks/useUser';

import { DateAxis } from './DateAxis';

const CHART_HEIGHT = 72;
const POINT_RADIUS = 2.5;
const LAST_POINT_RADIUS = 5;

/** Keeps a difference of a few seconds from filling the chart's height. */
const PACE_PADDING_SEC = 8;

/** The pace of each of `runs` by date, with faster runs higher. */
export function PaceChart({ runs }: Pick<PaceTrend, 'runs'>): ReactNode {
  const colors = useThemeColors();
  const { units } = useUser();
  const { width, onLayout } = useLayoutWidth();

  const times = runs.map((run) => Date.parse(run.localDate));
  const paces = runs.map((run) => run.paceSecPerKm);
  const fastestPace = Math.min(...paces);
  const slowestPace = Math.max(...paces);
  const scaleX = scaleLinear(
    [Math.min(...times), Math.max(...times)],
    [LAST_POINT_RADIUS, width - LAST_POINT_RADIUS],
  );
  const scaleY = scaleLinear(
    [fastestPace - PACE_PADDING_SEC, slowestPace + PACE_PADDING_SEC],
    [LAST_POINT_RADIUS, CHART_HEIGHT - LAST_POINT_RADIUS],
  );
  const points = runs.map((run) => ({
    x: scaleX(Date.parse(run.localDate)),
    y: scaleY(run.paceSecPerKm),
  }));
  const paceRange = `${formatReportPace(fastestPace, units).value} – ${joinQuantity(formatReportPace(slowestPace, units))}`;
  const caption = `${runs.length} runs at ${paceRange}`;

  return (
    <View accessible role="img" aria-label={caption} className="gap-1.5" onLayout={onLayout}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === points.length - 1 ? LAST_POINT_RADIUS : POINT_RADIUS}
            fill={colors.primaryText}
          />
        ))}
      </Svg>
      <DateAxis dates={runs.map((run) => run.localDate)} caption={caption} />
    </View>
  );
}
