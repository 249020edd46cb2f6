import type { LiveFigures } from '@exerta/domain/recording/WorkoutTracker';
import { MAX_LAP_COUNT } from '@exerta/domain/schemas/timeline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useWorkoutAction } from '@/hooks/useRecorder';

import { useIsCompact } from './useIsCompact';

const REGULAR_SIZES = { primary: 84, secondary: 64 };
const COMPACT_SIZES = { primary: 56, secondary: 48 };

interface LiveControlsProps {
  figures: LiveFigures;
  isSaving: boolean;
  onFinish: () => void;
}

export function LiveControls({ figures, isSaving, onFinish }: LiveControlsProps): ReactNode {
  const applyAction = useWorkoutAction();
  const { isPaused, isAtLimit, lapNumber } = figures;
  return (
    <View className="flex-row items-center">
      <Control
        icon="flag"
        label="Lap"
        isDisabled={isPaused || lapNumber === MAX_LAP_COUNT}
        onPress={() => applyAction('lap')}
      />
      <Control
        variant="primary"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        isDisabled={isAtLimit || isSaving}
        onPress={() => applyAction(isPaused ? 'resume' : 'pause')}
      />
      <Control
        icon="stop"
        label={isSaving ? 'Saving…' : 'Finish'}
        isDisabled={isSaving}
        onPress={onFinish}
      />
    </View>
  );
}

interface ControlProps {
  variant?: 'primary' | 'secondary';
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function Control({
  variant = 'secondary',
  icon,
  label,
  isDisabled,
  onPress,
}: ControlProps): ReactNode {
  const size = (useIsCompact() ? COMPACT_SIZES : REGULAR_SIZES)[variant];
  const isPrimary = variant === 'primary';
  return (
    <Pressable
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 items-center gap-1 ${isDisabled ? 'opacity-40' : ''}`}>
      <View
        className={`items-center justify-center rounded-full ${isPrimary ? 'bg-primary' : 'bg-card'}`}
        style={{ width: size, height: size }}>
        <Icon name={icon} size={size * 0.42} color={isPrimary ? 'onPrimary' : 'text'} />
      </View>
      <Text variant="compactLabel" color="muted">
        {label}
      </Text>
    </Pressable>
  );
}
