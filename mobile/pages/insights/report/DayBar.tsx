import type { ReportDay } from '@exerta/domain/schemas/insightReport';
import { getZoneValue, ZONE_NUMBERS } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getZoneColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

const SEGMENT_GAP = 1.5;

interface DayBarProps {
  day: ReportDay;
  /** The day with the most points among these fills `maxHeight`. */
  weekDays: ReportDay[];
  maxHeight: number;
}

/** A day's points, stacked by zone from the bottom up. */
export function DayBar({ day, weekDays, maxHeight }: DayBarProps): ReactNode {
  const colors = useThemeColors();
  const maxPoints = Math.max(1, ...weekDays.map((weekDay) => weekDay.effortPoints));
  const segments = ZONE_NUMBERS.map((zone) => ({
    zone,
    height: (maxHeight * getZoneValue(day.zonePoints, zone)) / maxPoints - SEGMENT_GAP,
  })).filter(({ height }) => height >= 1);

  return (
    <View className="w-7 flex-col-reverse" style={{ gap: SEGMENT_GAP }}>
      {segments.map(({ zone, height }) => (
        <View
          key={zone}
          className="rounded"
          style={{ height, backgroundColor: colors[getZoneColor(zone)] }}
        />
      ))}
    </View>
  );
}
