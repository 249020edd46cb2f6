import {
  formatDistance,
  formatElapsedTime,
  joinQuantity,
  MISSING_VALUE,
} from '@exerta/domain/format';
import type { Timeline } from '@exerta/domain/schemas/timeline';
import { DISTANCE_UNITS } from '@exerta/domain/units';
import { summarizeLaps, summarizeSplits } from '@exerta/domain/workout/intervals';
import { formatReading, getMetricLabel, type MetricFormat } from '@exerta/domain/workout/metrics';
import { findExtent } from '@exerta/domain/workout/series';
import { useMemo, type ReactNode } from 'react';

import { IntervalTable, type IntervalColumn } from './IntervalTable';

interface IntervalCardProps {
  timeline: Timeline;
  format: MetricFormat;
}

/** Renders nothing for a single lap, which would repeat the summary. */
export function LapsCard({ timeline, format }: IntervalCardProps): ReactNode {
  const laps = useMemo(() => summarizeLaps(timeline), [timeline]);
  if (laps.length < 2) return null;

  const columns: IntervalColumn[] = [
    { title: 'Lap', flex: 2, getText: (_, index) => `${index + 1}` },
    { title: 'Time', flex: 4, getText: (lap) => formatElapsedTime(lap.durationSec) },
  ];
  if (laps.some((lap) => lap.distanceM > 0)) {
    columns.push(
      {
        title: 'Distance',
        flex: 5,
        getText: (lap) => joinQuantity(formatDistance(lap.distanceM, format.units)),
      },
      buildSpeedColumn(format),
    );
  }
  return <IntervalTable title="Laps" intervals={laps} columns={columns} />;
}

/** Renders nothing for a single split, which would repeat the summary. */
export function SplitsCard({ timeline, format }: IntervalCardProps): ReactNode {
  const { units } = format;
  const splits = useMemo(() => summarizeSplits(timeline.samples, units), [timeline, units]);
  if (splits.length < 2) return null;

  const { symbol, meters } = DISTANCE_UNITS[units];
  const maxSpeedMps = findExtent(splits.map((split) => split.speedMps)).max;
  const distanceColumn: IntervalColumn = {
    title: symbol,
    flex: 3,
    getText: ({ distanceM }, index) =>
      distanceM < meters ? formatDistance(distanceM, units).value : `${index + 1}`,
  };
  return (
    <IntervalTable
      title="Splits"
      intervals={splits}
      columns={[distanceColumn, buildSpeedColumn(format)]}
      getBarFraction={(split) => (split.speedMps ?? 0) / maxSpeedMps}
    />
  );
}

function buildSpeedColumn(format: MetricFormat): IntervalColumn {
  return {
    title: getMetricLabel('speedMps', format),
    flex: 5,
    getText: ({ speedMps }) =>
      speedMps === null ? MISSING_VALUE : formatReading('speedMps', speedMps, format),
  };
}
