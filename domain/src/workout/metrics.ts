import type { ActivityType } from '../activity';
import { formatElevation, formatPaceOrSpeed, joinQuantity } from '../format';
import type { SharedSample } from '../schemas/sharedWorkout';
import type { Units } from '../units';
import { buildSpeedSeries } from './distances';
import { findExtent, type Series } from './series';

const METRICS = ['effort', 'hr', 'speedMps', 'altM'] as const;

/** A quantity that can be charted over time. */
export type Metric = (typeof METRICS)[number];
export type MetricSeries = Record<Metric, Series>;

/** Decides between pace and speed, and between metric and imperial units. */
export interface MetricFormat {
  type: ActivityType;
  units: Units;
}

export function buildMetricSeries(samples: SharedSample[]): MetricSeries {
  const speeds = buildSpeedSeries(samples);
  return {
    effort: samples.map((sample) => sample.effort),
    hr: samples.map((sample) => sample.hr ?? null),
    speedMps: samples.map((sample) => sample.speedMps ?? speeds[sample.t] ?? null),
    altM: samples.map((sample) => sample.altM ?? null),
  };
}

/** Returns the metrics that have a reading in every one of `workoutSeries`. */
export function listRecordedMetrics(workoutSeries: MetricSeries[]): Metric[] {
  return METRICS.filter((metric) =>
    workoutSeries.every((series) => series[metric].some((value) => value !== null)),
  );
}

/** Returns the first metric that varies, because an estimated effort is a flat line. */
export function selectInitialMetric(series: MetricSeries): Metric {
  const varyingMetric = METRICS.find((metric) => {
    const { min, max } = findExtent(series[metric]);
    return min < max;
  });
  return varyingMetric ?? 'effort';
}

export function getMetricLabel(metric: Metric, { type, units }: MetricFormat): string {
  const speedLabel = formatPaceOrSpeed(type, null, units).label;
  return { effort: 'Effort', hr: 'Heart rate', speedMps: speedLabel, altM: 'Climb' }[metric];
}

/** Formats as "Effort 88", "172 bpm", "4:21 /km" or "61 m". */
export function formatReading(
  metric: Metric,
  value: number | null,
  { type, units }: MetricFormat,
): string {
  if (value === null) return 'No data';
  switch (metric) {
    case 'effort':
      return `Effort ${value}`;
    case 'hr':
      return `${value} bpm`;
    case 'speedMps':
      return joinQuantity(formatPaceOrSpeed(type, value, units));
    case 'altM':
      return joinQuantity(formatElevation(value, units));
  }
}
