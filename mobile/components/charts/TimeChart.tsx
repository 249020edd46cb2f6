import { formatElapsedTime } from '@exerta/domain/format';
import { clamp } from '@exerta/domain/math';
import { formatReading, getMetricLabel, type Metric } from '@exerta/domain/workout/metrics';
import { findExtent } from '@exerta/domain/workout/series';
import { useMemo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import {
  buildChartLayout,
  CHART_HEIGHT,
  PLOT,
  type ChartData,
  type ChartLayout,
} from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { CursorReadout, type CursorReading } from './CursorReadout';
import { MetricChips } from './MetricChips';
import { PointMarker } from './PointMarker';
import { useLayoutWidth } from './useLayoutWidth';

/** A screen reader crosses the chart in this many swipes. */
const CURSOR_STEP_COUNT = 20;
const CURSOR_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeChartProps {
  data: ChartData;
  metric: Metric;
  onMetricChange: (metric: Metric) => void;
  /** Null until the user has touched the chart. */
  cursorT: number | null;
  getReadings: (t: number) => CursorReading[];
  onCursorChange: (t: number) => void;
}

/** Curves over active time, with one cursor that follows a tap, a drag or a screen reader. */
export function TimeChart({
  data,
  metric,
  onMetricChange,
  cursorT,
  getReadings,
  onCursorChange,
}: TimeChartProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const layout = useMemo(
    () => (width > 0 ? buildChartLayout(data, metric, width) : null),
    [data, metric, width],
  );
  const summary = useMemo(() => describeChart(data, metric), [data, metric]);
  const gesture = useMemo(
    () => createScrubGesture(layout, onCursorChange),
    [layout, onCursorChange],
  );
  const readings = cursorT === null ? [] : getReadings(cursorT);

  function stepCursor({ nativeEvent }: AccessibilityActionEvent): void {
    if (!layout) return;
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepSec = layout.durationSec / CURSOR_STEP_COUNT;
    onCursorChange(getNearestSecond((cursorT ?? 0) + direction * stepSec, layout));
  }

  return (
    <View className="gap-1">
      <MetricChips data={data} value={metric} onChange={onMetricChange} />
      <CursorReadout cursorT={cursorT} readings={readings} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuetext={[
            formatElapsedTime(cursorT ?? 0),
            ...readings.map(({ text }) => text),
          ].join(', ')}
          accessibilityActions={CURSOR_ACTIONS}
          onAccessibilityAction={stepCursor}
          onLayout={onLayout}
          style={{ height: CHART_HEIGHT }}>
          {layout && <ChartPlot layout={layout} />}
          {layout && cursorT !== null && (
            <Cursor data={data} metric={metric} layout={layout} t={cursorT} />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

function Cursor({
  data,
  metric,
  layout,
  t,
}: Pick<TimeChartProps, 'data' | 'metric'> & { layout: ChartLayout; t: number }): ReactNode {
  return (
    <>
      <View
        className="absolute left-0 top-0 w-px bg-text"
        style={{ height: PLOT.bottom, transform: [{ translateX: layout.xScale(t) }] }}
      />
      {data.curves.map((curve, index) => {
        const value = curve.series[metric][t];
        if (typeof value !== 'number') return null;
        return <PointMarker key={index} {...layout.projectPoint(curve, { t, value })} />;
      })}
    </>
  );
}

/** A drag that starts vertically fails the pan, which leaves it to the scroll view. */
function createScrubGesture(
  layout: ChartLayout | null,
  onCursorChange: (t: number) => void,
): ComposedGesture {
  function moveCursor({ x }: { x: number }): void {
    if (layout) onCursorChange(getNearestSecond(layout.xScale.invert(x), layout));
  }
  const pan = Gesture.Pan()
    .withTestId('chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onStart((event) => moveCursor(event))
    .onUpdate((event) => moveCursor(event));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart((event) => moveCursor(event));
  return Gesture.Race(pan, tap);
}

function getNearestSecond(t: number, { durationSec }: ChartLayout): number {
  return clamp(Math.round(t), 0, durationSec - 1);
}

function describeChart({ curves, format }: ChartData, metric: Metric): string {
  const ranges = curves.map(({ series }) => {
    const { min, max } = findExtent(series[metric]);
    return `from ${formatReading(metric, min, format)} to ${formatReading(metric, max, format)}`;
  });
  return `${getMetricLabel(metric, format)} chart, ranging ${ranges.join(', and ')}`;
}
