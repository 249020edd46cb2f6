import { getMetricLabel, listRecordedMetrics, type Metric } from '@exerta/domain/workout/metrics';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChartData } from './chartLayout';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

interface MetricChipsProps {
  data: ChartData;
  value: Metric;
  onChange: (metric: Metric) => void;
}

/** Chooses what a chart shows. Without a choice to make, it is the chart's heading. */
export const MetricChips = memo(function MetricChips({
  data: { curves, format },
  value,
  onChange,
}: MetricChipsProps): ReactNode {
  const options = listRecordedMetrics(curves.map((curve) => curve.series)).map((metric) => ({
    value: metric,
    label: getMetricLabel(metric, format),
  }));
  if (options.length > 1) {
    // Four chips need part of the card's padding on a small phone.
    return (
      <View className="-mr-3">
        <ChipGroup label="Chart" options={options} value={value} onChange={onChange} />
      </View>
    );
  }
  return (
    <Text role="heading" variant="heading">
      {getMetricLabel(value, format)}
    </Text>
  );
});
