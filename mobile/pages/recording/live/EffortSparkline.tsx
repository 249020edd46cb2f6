import { downsampleSeries, findExtent, type Series } from '@exerta/domain/workout/series';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import {
  buildAreaPath,
  buildLinePath,
  getEffortColor,
  groupLinesByColor,
  type ColoredPoint,
} from '@/components/charts/coloredLines';
import { useLayoutWidth } from '@/components/charts/useLayoutWidth';
import { useThemeColors } from '@/hooks/useThemeColors';

const STROKE_WIDTH = 2.5;

export function EffortSparkline({
  efforts,
  height,
}: {
  efforts: Series;
  height: number;
}): ReactNode {
  const colors = useThemeColors();
  const { width, onLayout } = useLayoutWidth();
  const { min, max } = findExtent(efforts);
  return (
    <View
      accessible
      role="img"
      aria-label={min <= max ? `Effort so far: between ${min} and ${max}` : 'No effort yet'}
      className="flex-1"
      style={{ height }}
      onLayout={onLayout}>
      <Svg width={width} height={height}>
        {groupLinesByColor(buildSegments(efforts, width, height)).map((group) => (
          <G key={group.color}>
            <Path d={buildAreaPath(group, height)} fill={colors[group.color]} fillOpacity={0.16} />
            <Path
              d={buildLinePath(group)}
              fill="none"
              stroke={colors[group.color]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

function buildSegments(efforts: Series, width: number, height: number): ColoredPoint[][] {
  const stepX = (width - 2 * STROKE_WIDTH) / Math.max(1, efforts.length - 1);
  return downsampleSeries(efforts, efforts.length).map((segment) =>
    segment.map(({ t, value }) => ({
      x: STROKE_WIDTH + t * stepX,
      y: height - (value / 100) * (height - STROKE_WIDTH),
      color: getEffortColor(value),
    })),
  );
}
