import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import type { ColorName } from '@/constants/theme';
import { useSettings } from '@/hooks/useSettings';
import type { LiveWorkout } from '@/recording/liveWorkout';

interface SensorStatus {
  label: string;
  spokenLabel: string;
  color: ColorName;
}

export function LiveHeader({
  workout,
  onMinimize,
}: {
  workout: LiveWorkout;
  onMinimize: () => void;
}): ReactNode {
  const toast = useToast();
  const { settings, updateSettings } = useSettings();
  const { isAudioEnabled } = settings;
  return (
    <View className="flex-row items-center gap-1">
      <IconButton icon="chevron-down" label="Minimize" onPress={onMinimize} />
      <View className="flex-1 flex-row flex-wrap justify-center gap-1.5">
        <SensorChip icon="bluetooth" {...getMonitorStatus(workout)} />
        {!workout.setup.indoor && <SensorChip icon="navigate" {...getGpsStatus(workout)} />}
      </View>
      <IconButton
        icon={isAudioEnabled ? 'volume-high' : 'volume-mute'}
        label={isAudioEnabled ? 'Turn audio off' : 'Turn audio on'}
        onPress={() => updateSettings({ isAudioEnabled: !isAudioEnabled }).catch(toast.showError)}
      />
    </View>
  );
}

function SensorChip({
  icon,
  label,
  spokenLabel,
  color,
}: SensorStatus & { icon: IconName }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={spokenLabel}
      className="flex-row items-center gap-1.5 rounded-full bg-card px-2.5 py-[5px] dark:bg-raised">
      <Icon name={icon} size={14} color={color} />
      <Text variant="compactLabel" weight="semibold">
        {label}
      </Text>
    </View>
  );
}

function getMonitorStatus({ hasMonitor, figures }: LiveWorkout): SensorStatus {
  if (!hasMonitor) return { label: 'No monitor', spokenLabel: 'No monitor', color: 'muted' };
  return figures.monitorStatus === 'connected'
    ? { label: 'Monitor', spokenLabel: 'Monitor connected', color: 'success' }
    : { label: 'Searching', spokenLabel: 'Searching for your monitor', color: 'warning' };
}

function getGpsStatus({ setup, figures }: LiveWorkout): SensorStatus {
  if (!setup.usesLocation) return { label: 'GPS off', spokenLabel: 'GPS off', color: 'muted' };
  return figures.hasGpsSignal
    ? { label: 'GPS', spokenLabel: 'Good GPS signal', color: 'success' }
    : { label: 'No GPS', spokenLabel: 'Searching for GPS', color: 'warning' };
}
