import { formatElapsedTime } from '@exerta/domain/format';
import type { Timeline } from '@exerta/domain/schemas/timeline';
import {
  buildMetricSeries,
  formatReading,
  selectInitialMetric,
  type Metric,
  type MetricFormat,
} from '@exerta/domain/workout/metrics';
import { buildRouteShape, findRoutePoint } from '@exerta/domain/workout/routeShape';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CursorReading } from '@/components/charts/CursorReadout';
import { MAX_ROUTE_POINT_COUNT } from '@/components/charts/routeLayout';
import { RouteMap } from '@/components/charts/RouteMap';
import { TimeChart } from '@/components/charts/TimeChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const SECONDARY_METRICS: Metric[] = ['effort', 'hr', 'speedMps'];
/** Almost every recording waits a second or two for its first reading. */
const MIN_REPORTED_GAP_SEC = 5;

interface TimelineCardProps {
  timeline: Timeline;
  format: MetricFormat;
}

/** The route and the chart, which share one cursor. */
export function TimelineCard({ timeline, format }: TimelineCardProps): ReactNode {
  const { samples, targets } = timeline;
  const shape = useMemo(() => buildRouteShape(timeline, MAX_ROUTE_POINT_COUNT), [timeline]);
  const series = useMemo(() => buildMetricSeries(samples), [samples]);
  const data = useMemo(
    () => ({ curves: [{ series }], targets, format }),
    [series, targets, format],
  );
  const gapSec = useMemo(() => samples.filter(({ effort }) => effort === null).length, [samples]);
  const [metric, setMetric] = useState(() => selectInitialMetric(series));
  const [cursorT, setCursorT] = useState<number | null>(null);

  function getReadings(t: number): CursorReading[] {
    const secondaryReadings = SECONDARY_METRICS.flatMap((otherMetric) => {
      const value = series[otherMetric][t] ?? null;
      if (otherMetric === metric || value === null) return [];
      return { text: formatReading(otherMetric, value, format) };
    });
    return [
      { text: formatReading(metric, series[metric][t] ?? null, format), color: 'text' },
      ...secondaryReadings.slice(0, 2),
    ];
  }

  return (
    <Card>
      <View className="gap-1">
        {shape && (
          <RouteMap
            shape={shape}
            marker={cursorT === null ? null : findRoutePoint(samples, cursorT)}
            scaleUnits={format.units}
          />
        )}
        <TimeChart
          data={data}
          metric={metric}
          onMetricChange={setMetric}
          cursorT={cursorT}
          getReadings={getReadings}
          onCursorChange={setCursorT}
        />
        <View className="flex-row flex-wrap gap-x-4">
          {metric === 'effort' && targets.length > 0 && (
            <LegendItem label="Target range" swatchClassName="bg-violet/40" />
          )}
          {(metric === 'effort' || metric === 'hr') && gapSec >= MIN_REPORTED_GAP_SEC && (
            <LegendItem
              label={`No heart rate for ${formatElapsedTime(gapSec)}`}
              swatchClassName="bg-muted/30"
            />
          )}
        </View>
      </View>
    </Card>
  );
}

function LegendItem(props: { label: string; swatchClassName: string }): ReactNode {
  return (
    <View className="mt-1 flex-row items-center gap-1.5">
      <View className={`h-3 w-3 rounded ${props.swatchClassName}`} />
      <Text variant="label" color="muted">
        {props.label}
      </Text>
    </View>
  );
}
