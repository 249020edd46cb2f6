import { formatZone, getZone, ZONE_NUMBERS, ZONES, type Zone } from '@exerta/domain/zones';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getZoneColor, getZoneTextColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';

const MAX_EFFORT = 100;

/** The talk test, which tracks intensity without a monitor. */
const ZONE_DESCRIPTIONS: Record<Zone, string> = {
  1: 'You can chat or sing with ease',
  2: 'You can hold a conversation',
  3: 'You can talk in short sentences',
  4: 'You can say only a few words',
  5: 'You’re too out of breath to talk',
};

interface EffortSliderProps {
  value: number;
  onChange: (effort: number) => void;
}

/** An effort estimate from 0 to 100, for a card or a sheet. */
export function EffortSlider({ value, onChange }: EffortSliderProps): ReactNode {
  const colors = useThemeColors();
  const zone = getZone(value);
  const zoneLabel = formatZone(zone);
  return (
    <View>
      <View className="flex-row items-center justify-center gap-3">
        <IconButton
          variant="raised"
          icon="remove"
          label="Decrease effort"
          isDisabled={value <= 0}
          onPress={() => onChange(value - 1)}
        />
        <Text
          testID="effort-value"
          variant="hero"
          color={getZoneTextColor(zone)}
          isTabular
          className="min-w-28 text-center">
          {value}
        </Text>
        <IconButton
          variant="raised"
          icon="add"
          label="Increase effort"
          isDisabled={value >= MAX_EFFORT}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <Text weight="semibold" color={getZoneTextColor(zone)} className="text-center">
        {zoneLabel}
      </Text>
      <Text variant="label" color="muted" className="text-center">
        {ZONE_DESCRIPTIONS[zone]}
      </Text>
      <View className="mt-1 justify-center">
        <ZoneTrack />
        <Slider
          accessibilityLabel="Effort"
          accessibilityValue={{ text: `${value}, ${zoneLabel}` }}
          value={value}
          onValueChange={onChange}
          maximumValue={MAX_EFFORT}
          step={1}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          thumbSize={26}
          style={{ height: 44 }}
        />
      </View>
    </View>
  );
}

function ZoneTrack(): ReactNode {
  const colors = useThemeColors();
  return (
    <View className="absolute inset-x-3 h-3 flex-row gap-0.5">
      {ZONE_NUMBERS.map((zone) => (
        <View
          key={zone}
          className="rounded-full"
          style={{
            flex: ZONES[zone].maxEffort - ZONES[zone].minEffort + 1,
            backgroundColor: colors[getZoneColor(zone)],
          }}
        />
      ))}
    </View>
  );
}
