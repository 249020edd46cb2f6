import { MINUTE_MS } from '@exerta/domain/clock';
import { formatDuration } from '@exerta/domain/format';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatTimeOfDay } from '@/helper/dates';
import { useThemeColors } from '@/hooks/useThemeColors';

interface EndTimeFieldProps {
  checkpointTimeMs: number;
  /** The workout's duration with the chosen end. */
  durationSec: number;
  /** The chosen end, counted from `checkpointTimeMs`. */
  minutes: number;
  maxMinutes: number;
  onChange: (minutes: number) => void;
}

export function EndTimeField({
  checkpointTimeMs,
  durationSec,
  minutes,
  maxMinutes,
  onChange,
}: EndTimeFieldProps): ReactNode {
  const colors = useThemeColors();
  const endTime = formatTimeOfDay(checkpointTimeMs + minutes * MINUTE_MS);
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          variant="raised"
          icon="remove"
          label="One minute earlier"
          isDisabled={minutes <= 0}
          onPress={() => onChange(minutes - 1)}
        />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <Text variant="figure" isTabular>
            {endTime}
          </Text>
          <Text variant="label" color="muted">
            {formatDuration(durationSec)} in total
          </Text>
        </View>
        <IconButton
          variant="raised"
          icon="add"
          label="One minute later"
          isDisabled={minutes >= maxMinutes}
          onPress={() => onChange(minutes + 1)}
        />
      </View>
      <Slider
        accessibilityLabel="End time"
        accessibilityValue={{ text: endTime }}
        value={minutes}
        onValueChange={onChange}
        maximumValue={maxMinutes}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={{ height: 44 }}
      />
    </View>
  );
}
