import { joinQuantity } from '@exerta/domain/format';
import { formatReportPace } from '@exerta/domain/insights/formatFigures';
import { listPaceWindows } from '@exerta/domain/insights/paceTrend';
import type { LocalDate } from '@exerta/domain/localDate';
import type { PaceTrend } from '@exerta/domain/schemas/insightReport';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useLayoutWidth } from '@/components/charts/useLayoutWidth';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useUser } from '@/hooks/useUser';

import { DateAxis } from './DateAxis';

const CHART_HEIGHT = 120;
const CHART_INSET = 8;

/** Keeps a difference of a few seconds from filling the chart's height. */
const PACE_PADDING_SEC = 8;

export interface PaceChartProps {
  paceTrend: PaceTrend;
  weekStart: LocalDate;
}

/** A dot for each run and a line for each four-week median, with faster paces higher. */
export function PaceChart({ paceTrend, weekStart }: PaceChartProps): ReactNode {
  const colors = useThemeColors();
  const { units } = useUser();
  const { width, onLayout } = useLayoutWidth();

  const { runs } = paceTrend;
  const paceWindows = listPaceWindows(paceTrend, weekStart);
  const dates = [
    ...runs.map((run) => run.localDate),
    ...paceWindows.flatMap(({ startDate, endDate }) => [startDate, endDate]),
  ].sort();
  const times = dates.map((date) => Date.parse(date));
  const scaleX = scaleLinear(
    [Math.min(...times), Math.max(...times)],
    [CHART_INSET, width - CHART_INSET],
  );

  const paces = runs.map((run) => run.paceSecPerKm);
  const fastestPace = Math.min(...paces);
  const slowestPace = Math.max(...paces);
  const axisPaces = [fastestPace - PACE_PADDING_SEC, slowestPace + PACE_PADDING_SEC];
  const scaleY = scaleLinear(axisPaces, [CHART_INSET, CHART_HEIGHT - CHART_INSET]);
  const paceRange = `${formatReportPace(fastestPace, units).value} to ${joinQuantity(formatReportPace(slowestPace, units))}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${runs.length} runs at ${paceRange}`}
      className="flex-row gap-2">
      <View className="justify-between" style={{ height: CHART_HEIGHT }}>
        {axisPaces.map((pace) => (
          <Text key={pace} variant="caption" weight="medium" color="muted">
            {formatReportPace(pace, units).value}
          </Text>
        ))}
      </View>
      <View className="flex-1" onLayout={onLayout}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {axisPaces.map((pace) => (
            <Path key={pace} d={`M0 ${scaleY(pace)} H${width}`} stroke={colors.border} />
          ))}
          {runs.map(({ localDate, paceSecPerKm }, index) => (
            <Circle
              key={index}
              cx={scaleX(Date.parse(localDate))}
              cy={scaleY(paceSecPerKm)}
              r={3.5}
              fill={colors.primary}
              fillOpacity={0.7}
            />
          ))}
          {paceWindows.map(({ startDate, endDate, paceSecPerKm }) => (
            <Path
              key={startDate}
              d={`M${scaleX(Date.parse(startDate))} ${scaleY(paceSecPerKm)} H${scaleX(Date.parse(endDate))}`}
              stroke={colors.text}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          ))}
        </Svg>
        <DateAxis
          dates={dates}
          caption={paceWindows.length > 0 ? 'Line: your 4-week pace' : undefined}
        />
      </View>
    </View>
  );
}
