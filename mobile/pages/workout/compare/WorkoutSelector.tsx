import type { Workout } from '@exerta/domain/schemas/workout';
import { isEstimated } from '@exerta/domain/workout/timeline';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { WorkoutSheet } from '@/components/WorkoutSheet';
import { formatRelativeDate } from '@/helper/dates';
import type { ListState } from '@/hooks/queryState';
import { useToday } from '@/hooks/useClock';
import { useThemeColors } from '@/hooks/useThemeColors';

import { LINE_STYLES } from './lineStyles';
import type { ComparisonSide } from './useComparison';

interface WorkoutSelectorProps {
  side: ComparisonSide;
  workout: Workout;
  alternatives: ListState<Workout>;
  onChange: (workout: Workout) => void;
}

/** The legend of one compared workout, which opens a sheet to replace it. */
export function WorkoutSelector({
  side,
  workout,
  alternatives,
  onChange,
}: WorkoutSelectorProps): ReactNode {
  const colors = useThemeColors();
  const date = formatRelativeDate(workout.localDate, useToday());
  const [isOpen, setIsOpen] = useState(false);
  const { color, dashArray } = LINE_STYLES[side];
  const details = isEstimated(workout) ? `${date} · Estimated` : date;

  return (
    <View className="flex-1">
      <Pressable
        aria-label={`Change ${side} workout: ${workout.title}, ${details}`}
        onPress={() => setIsOpen(true)}
        className="grow gap-0.5 rounded-card bg-card px-3.5 py-3">
        <View className="flex-row items-center justify-between">
          <Svg width={38} height={4}>
            <Path
              d="M2,2H36"
              stroke={colors[color]}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray={dashArray}
            />
          </Svg>
          <Icon name="chevron-down" size={16} color="muted" />
        </View>
        <Text variant="label" weight="bold" numberOfLines={2}>
          {workout.title}
        </Text>
        <Text variant="label" color="muted">
          {details}
        </Text>
      </Pressable>
      <WorkoutSheet
        list={alternatives}
        emptyMessage="You have no other workouts of this type."
        isOpen={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
