import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { CHART_HEIGHT, PLOT, type ChartLayout } from './chartLayout';
import { buildAreaPath, buildLinePath } from './coloredLines';
import { Text } from '../ui/Text';

const LABEL_HEIGHT = 20;
const TIME_LABEL_WIDTH = 60;

/** The part of a chart that does not depend on the cursor, and so is not rendered while scrubbing. */
export const ChartPlot = memo(function ChartPlot({ layout }: { layout: ChartLayout }): ReactNode {
  const colors = useThemeColors();
  const { width, yScale, valueTicks, targetPath, curves } = layout;
  const gridPath = valueTicks
    .map(({ value }) => `M${PLOT.left},${yScale(value)}H${width}`)
    .join('');
  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={gridPath} stroke={colors.border} />
        {targetPath !== '' && (
          <Path testID="target-band" d={targetPath} fill={colors.violet} fillOpacity={0.4} />
        )}
        {curves.map((curve, index) => (
          <Curve key={index} {...curve} />
        ))}
      </Svg>
      <AxisLabels {...layout} />
    </>
  );
});

function Curve({ lineStyle, groups, gapPath }: ChartLayout['curves'][number]): ReactNode {
  const colors = useThemeColors();
  return (
    <>
      {gapPath !== '' && (
        <Path testID="signal-gaps" d={gapPath} fill={colors.muted} fillOpacity={0.3} />
      )}
      {groups.map((group) => (
        <Fragment key={group.color}>
          {!lineStyle && (
            <Path
              d={buildAreaPath(group, PLOT.bottom)}
              fill={colors[group.color]}
              fillOpacity={0.16}
            />
          )}
          <Path
            testID="chart-line"
            d={buildLinePath(group)}
            fill="none"
            stroke={colors[group.color]}
            strokeWidth={2.25}
            strokeDasharray={lineStyle?.dashArray}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
    </>
  );
}

function AxisLabels({ xScale, yScale, timeTicks, valueTicks }: ChartLayout): ReactNode {
  return (
    <>
      {valueTicks.map(({ value, label }) => (
        <View
          key={label}
          className="absolute -left-3 items-end justify-center"
          style={{
            top: yScale(value) - LABEL_HEIGHT / 2,
            height: LABEL_HEIGHT,
            width: PLOT.left + 6,
          }}>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
      {timeTicks.map(({ value, label }) => (
        <Text
          key={value}
          variant="caption"
          color="muted"
          className="absolute bottom-0 text-center"
          style={{ left: xScale(value) - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH }}>
          {label}
        </Text>
      ))}
    </>
  );
}
