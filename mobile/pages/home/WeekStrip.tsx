import { formatPoints } from '@exerta/domain/format';
import type { DaySummary } from '@exerta/domain/recentActivity';
import { ZONES } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getZoneColor } from '@/constants/theme';
import { formatLocalDate } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The days of this week, each checked in the color of its average effort. */
export function WeekStrip({ days }: { days: DaySummary[] }): ReactNode {
  const colors = useThemeColors();
  const today = useToday();
  return (
    <View className="flex-row rounded-card bg-card px-2 py-3">
      {days.map((day) => {
        const isToday = day.localDate === today;
        return (
          <View
            key={day.localDate}
            accessible
            role="img"
            aria-label={describeDay(day)}
            className="flex-1 items-center gap-1">
            <Text
              variant="label"
              weight={isToday ? 'bold' : 'regular'}
              color={isToday ? 'text' : 'muted'}>
              {formatLocalDate(day.localDate, 'EEEEE')}
            </Text>
            {day.zone === null ? (
              <View
                className={`h-[30px] w-[30px] rounded-full border-2 ${isToday ? 'border-primary' : 'border-border'}`}
              />
            ) : (
              <View
                className="h-[30px] w-[30px] items-center justify-center rounded-full"
                style={{ backgroundColor: colors[getZoneColor(day.zone)] }}>
                <Icon name="checkmark" size={17} color="onPrimary" />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

function describeDay({ localDate, effortPoints, zone }: DaySummary): string {
  const activity =
    zone === null ? 'no workout' : `${formatPoints(effortPoints)} points, ${ZONES[zone].name}`;
  return `${formatLocalDate(localDate, 'EEEE')}: ${activity}`;
}
