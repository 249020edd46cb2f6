import type { TargetInterval } from '@exerta/domain/schemas/timeline';
import type { Metric, MetricFormat, MetricSeries } from '@exerta/domain/workout/metrics';
import { downsampleSeries, findExtent, type SeriesPoint } from '@exerta/domain/workout/series';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ColorName } from '@/constants/theme';

import { buildTimeTicks, buildValueAxis, type Tick } from './chartAxes';
import {
  getEffortColor,
  groupLinesByColor,
  type ColoredLines,
  type ColoredPoint,
} from './coloredLines';

export const PLOT = { left: 36, top: 8, bottom: 148, rightMargin: 4 } as const;
export const CHART_HEIGHT = 172;

/** About two pixels per bucket on a phone. */
const BUCKET_COUNT = 150;

/** Keeps a gap of a few seconds visible in a workout of many hours. */
const MIN_GAP_WIDTH = 2;

export interface LineStyle {
  color: ColorName;
  dashArray?: number[];
}

export interface ChartCurve {
  series: MetricSeries;
  /** Without it the curve is colored by effort, filled, and has its gaps shaded. */
  lineStyle?: LineStyle;
}

export interface ChartData {
  curves: ChartCurve[];
  targets: TargetInterval[];
  format: MetricFormat;
}

type Scale = ScaleLinear<number, number>;

export interface ChartLayout {
  width: number;
  durationSec: number;
  xScale: Scale;
  yScale: Scale;
  timeTicks: Tick[];
  valueTicks: Tick[];
  curves: { lineStyle?: LineStyle; groups: ColoredLines[]; gapPath: string }[];
  targetPath: string;
  projectPoint: (curve: ChartCurve, point: SeriesPoint) => ColoredPoint;
}

/** Fits `metric` of every curve to one pair of axes. The result's size has a fixed upper bound. */
export function buildChartLayout(
  { curves, targets, format }: ChartData,
  metric: Metric,
  width: number,
): ChartLayout {
  const sampledCurves = curves.map((curve) => ({
    curve,
    segments: downsampleSeries(curve.series[metric], BUCKET_COUNT),
  }));
  const values = sampledCurves.flatMap(({ segments }) => segments.flat()).map(({ value }) => value);
  const axis = buildValueAxis(metric, findExtent(values), format);
  const durationSec = findExtent(curves.map(({ series }) => series[metric].length)).max;
  const xScale = scaleLinear([0, durationSec], [PLOT.left, width - PLOT.rightMargin]);
  const yScale = scaleLinear([axis.min, axis.max], [PLOT.bottom, PLOT.top]);

  function projectPoint(
    { series, lineStyle }: ChartCurve,
    { t, value }: SeriesPoint,
  ): ColoredPoint {
    const color = lineStyle?.color ?? getEffortColor(series.effort[t] ?? null);
    return { x: xScale(t), y: yScale(value), color };
  }

  function buildTargetPath({ startT, endT, targetLow, targetHigh }: TargetInterval): string {
    return buildRectanglePath(xScale(startT), xScale(endT), yScale(targetHigh), yScale(targetLow));
  }

  return {
    width,
    durationSec,
    xScale,
    yScale,
    timeTicks: buildTimeTicks(durationSec),
    valueTicks: axis.ticks,
    curves: sampledCurves.map(({ curve, segments }) => ({
      lineStyle: curve.lineStyle,
      groups: groupLinesByColor(
        segments.map((points) => points.map((point) => projectPoint(curve, point))),
      ),
      gapPath: curve.lineStyle ? '' : buildGapPath(segments, durationSec, xScale),
    })),
    targetPath: metric === 'effort' ? targets.map(buildTargetPath).join('') : '',
    projectPoint,
  };
}

/** Covers the time before, between and after `segments`. */
function buildGapPath(segments: SeriesPoint[][], durationSec: number, xScale: Scale): string {
  return Array.from({ length: segments.length + 1 }, (_, index) => {
    const startT = (segments[index - 1]?.at(-1)?.t ?? -1) + 1;
    const endT = segments[index]?.[0]?.t ?? durationSec;
    if (startT === endT) return '';
    // Sensors take a few seconds to start, which is not worth highlighting.
    const minWidth = startT === 0 ? 0 : MIN_GAP_WIDTH;
    const right = Math.max(xScale(endT), xScale(startT) + minWidth);
    return buildRectanglePath(xScale(startT), right, PLOT.top, PLOT.bottom);
  }).join('');
}

function buildRectanglePath(left: number, right: number, top: number, bottom: number): string {
  return `M${left},${top}H${right}V${bottom}H${left}Z`;
}
