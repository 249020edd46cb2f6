import { MISSING_VALUE } from '@exerta/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { StatProps } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';

import { LINE_STYLES } from './lineStyles';
import type { WorkoutPair } from './useComparison';
import { buildWorkoutStats, type StatName } from '../workoutStats';

interface StatComparisonProps extends WorkoutPair {
  title?: string;
  statNames: StatName[];
}

export function StatComparison({
  title,
  statNames,
  first,
  second,
}: StatComparisonProps): ReactNode {
  const { units } = useUser();
  const firstStats = buildWorkoutStats(first, units);
  const secondStats = buildWorkoutStats(second, units);
  return (
    <Card title={title}>
      {statNames.map((name) => (
        <StatRow key={name} first={firstStats[name]} second={secondStats[name]} />
      ))}
    </Card>
  );
}

function StatRow({ first, second }: Record<keyof WorkoutPair, StatProps | null>): ReactNode {
  const label = first?.label ?? second?.label;
  if (label === undefined) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatStat(first)} and ${formatStat(second)}`}
      className="flex-row items-center gap-1">
      <Text variant="heading" color={LINE_STYLES.first.color} className="flex-1">
        {formatStat(first)}
      </Text>
      <Text variant="label" color="muted" className="max-w-[36%] text-center">
        {label}
      </Text>
      <Text variant="heading" color={LINE_STYLES.second.color} className="flex-1 text-right">
        {formatStat(second)}
      </Text>
    </View>
  );
}

function formatStat(stat: StatProps | null): string {
  if (!stat) return MISSING_VALUE;
  return stat.unit === undefined ? stat.value : `${stat.value} ${stat.unit}`;
}
