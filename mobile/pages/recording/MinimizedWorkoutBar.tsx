import { formatDistance, formatElapsedTime, joinQuantity } from '@exerta/domain/format';
import { formatRecordingTitle } from '@exerta/domain/recording/setup';
import type { LiveFigures } from '@exerta/domain/recording/WorkoutTracker';
import type { Units } from '@exerta/domain/units';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityIcon } from '@/components/ActivityTile';
import { getEffortColor } from '@/components/charts/coloredLines';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useLiveWorkout, useWorkoutAction } from '@/hooks/useRecorder';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useUser } from '@/hooks/useUser';

export function MinimizedWorkoutBar(): ReactNode {
  const colors = useThemeColors();
  const navigation = useNavigation();
  const { units } = useUser();
  const workout = useLiveWorkout();
  const applyAction = useWorkoutAction();
  if (!workout || workout.isInterrupted) return null;

  const { effort, isPaused, isAtLimit } = workout.figures;
  const title = formatRecordingTitle(workout.setup);
  const status = formatStatus(workout.figures, units);
  const effortText = effort === null ? '' : `, effort ${effort}`;
  return (
    <View
      className="min-h-16 flex-row items-center rounded-card border border-border bg-card pr-2.5 dark:bg-raised"
      style={FLOATING_SHADOW}>
      <Pressable
        aria-label={`Open workout: ${title}, ${status}${effortText}`}
        onPress={() => navigation.navigate('LiveWorkout')}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5">
        <View
          className="h-11 w-11 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[effort === null ? 'primary' : getEffortColor(effort)] }}>
          {effort === null ? (
            <ActivityIcon type={workout.setup.type} color="onPrimary" />
          ) : (
            <Text variant="heading" weight="bold" color="onPrimary" allowFontScaling={false}>
              {effort}
            </Text>
          )}
        </View>
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="label" color="muted" isTabular numberOfLines={1}>
            {status}
          </Text>
        </View>
      </Pressable>
      <IconButton
        variant={isPaused ? 'primary' : 'raised'}
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume workout' : 'Pause workout'}
        isDisabled={isAtLimit}
        onPress={() => applyAction(isPaused ? 'resume' : 'pause')}
      />
    </View>
  );
}

function formatStatus(figures: LiveFigures, units: Units): string {
  const { durationSec, distanceM, isPaused, monitorStatus } = figures;
  const parts = [
    isPaused ? 'Paused' : monitorStatus === 'lost' && 'Sensor lost',
    formatElapsedTime(durationSec),
    distanceM !== null && joinQuantity(formatDistance(distanceM, units)),
  ];
  return parts.filter(Boolean).join(' · ');
}
