import type { HeartRateProfile } from '@exerta/domain/effort';
import { getZoneHeartRateRange, ZONE_NUMBERS, ZONES } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getZoneColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The five zones, each with its effort range and its heart rates. */
export function ZoneList({ heartRates }: { heartRates: HeartRateProfile }): ReactNode {
  const colors = useThemeColors();
  return ZONE_NUMBERS.map((zone) => {
    const { name, minEffort, maxEffort } = ZONES[zone];
    const { minHr, maxHr } = getZoneHeartRateRange(zone, heartRates);
    return (
      <View
        key={zone}
        accessible
        role="group"
        aria-label={`Zone ${zone}, ${name}: ${minHr} to ${maxHr} bpm`}
        className="flex-row items-center gap-3">
        <View
          className="h-9 w-9 items-center justify-center rounded-xl"
          style={{ backgroundColor: colors[getZoneColor(zone)] }}>
          <Text weight="bold" color="onPrimary" allowFontScaling={false}>
            {zone}
          </Text>
        </View>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <View>
            <Text weight="semibold">{name}</Text>
            <Text variant="label" color="muted">{`Effort ${minEffort}–${maxEffort}`}</Text>
          </View>
          <Text variant="heading" weight="bold" isTabular>
            {`${minHr}–${maxHr} `}
            <Text variant="label" color="muted">
              bpm
            </Text>
          </Text>
        </View>
      </View>
    );
  });
}
