import { buildMetricSeries, formatReading, type Metric } from '@exerta/domain/workout/metrics';
import { useMemo, useState, type ReactNode } from 'react';

import type { ChartData } from '@/components/charts/chartLayout';
import type { CursorReading } from '@/components/charts/CursorReadout';
import { TimeChart } from '@/components/charts/TimeChart';
import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import type { QueryState } from '@/hooks/queryState';
import { useUser } from '@/hooks/useUser';
import { useWorkoutTimeline } from '@/hooks/useWorkouts';

import { LINE_STYLES } from './lineStyles';
import type { WorkoutPair } from './useComparison';

export function ComparisonChart({ first, second }: WorkoutPair): ReactNode {
  const { units } = useUser();
  const firstQuery = useWorkoutTimeline(first.id);
  const secondQuery = useWorkoutTimeline(second.id);
  const data = useMemo(() => {
    if (!firstQuery.data || !secondQuery.data) return undefined;
    const curves = [
      { series: buildMetricSeries(firstQuery.data.samples), lineStyle: LINE_STYLES.first },
      { series: buildMetricSeries(secondQuery.data.samples), lineStyle: LINE_STYLES.second },
    ];
    return { curves, targets: [], format: { type: first.type, units } };
  }, [firstQuery.data, secondQuery.data, first.type, units]);
  const query: QueryState<ChartData> = {
    data,
    error: firstQuery.error ?? secondQuery.error,
    refetch: () => Promise.all([firstQuery.refetch(), secondQuery.refetch()]),
  };

  return (
    <QueryContent query={query} skeletonHeights={[280]}>
      {(chartData) => <ChartCard data={chartData} />}
    </QueryContent>
  );
}

function ChartCard({ data }: { data: ChartData }): ReactNode {
  const [metric, setMetric] = useState<Metric>('effort');
  const [cursorT, setCursorT] = useState<number | null>(null);

  function getReadings(t: number): CursorReading[] {
    return data.curves.map(({ series, lineStyle }) => {
      const value = series[metric][t];
      const text = value === undefined ? 'Finished' : formatReading(metric, value, data.format);
      return { text, color: lineStyle?.color };
    });
  }

  return (
    <Card>
      <TimeChart
        data={data}
        metric={metric}
        onMetricChange={setMetric}
        cursorT={cursorT}
        getReadings={getReadings}
        onCursorChange={setCursorT}
      />
    </Card>
  );
}
