import { formatElapsedTime } from '@exerta/domain/format';
import { getZoneValue, ZONE_NUMBERS, ZONES, type ZoneValues } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getZoneColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

/** One line that is divided in proportion to the time in each zone. */
export function ZoneBar({
  zoneSec,
  height = 7,
}: {
  zoneSec: ZoneValues;
  height?: number;
}): ReactNode {
  const colors = useThemeColors();
  const zones = ZONE_NUMBERS.filter((zone) => getZoneValue(zoneSec, zone) > 0);
  const zoneTimes = zones.map(
    (zone) => `${ZONES[zone].name} ${formatElapsedTime(getZoneValue(zoneSec, zone))}`,
  );

  if (zones.length === 0) return <View className="rounded-full bg-raised" style={{ height }} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`Time in zones: ${zoneTimes.join(', ')}`}
      className="flex-row gap-0.5"
      style={{ height }}>
      {zones.map((zone) => (
        <View
          key={zone}
          className="min-w-1 rounded-full"
          style={{
            flexGrow: getZoneValue(zoneSec, zone),
            backgroundColor: colors[getZoneColor(zone)],
          }}
        />
      ))}
    </View>
  );
}
