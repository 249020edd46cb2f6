import { formatDuration, formatNumber } from '@exerta/domain/format';
import { formatReportDistance } from '@exerta/domain/insights/formatFigures';
import { getWeekdayName } from '@exerta/domain/localDate';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/ui/Text';
import { formatWeekRange } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useUser } from '@/hooks/useUser';

import { HeroPoints } from '../../HeroPoints';
import { DayBar } from '../DayBar';

const BAR_HEIGHT = 88;

/** The week as others see it. Calories would reveal the user's weight, so they are left out. */
export function SummaryImage({ insight }: { insight: InsightDetail }): ReactNode {
  const colors = useThemeColors();
  const today = useToday();
  const { units } = useUser();
  const { days, totals } = insight;
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={{ padding: 24, gap: 16 }}>
      <View className="gap-1.5">
        <Text variant="label" weight="semibold" color="white">
          My week · {formatWeekRange(insight.weekStart, today)}
        </Text>
        <HeroPoints effortPoints={insight.effortPoints} singularUnit="effort point" />
      </View>
      <View aria-hidden className="flex-row items-end justify-between">
        {days.map((day) => (
          <View key={day.localDate} className="items-center gap-1.5">
            {day.workoutCount === 0 ? (
              <View className="h-[3px] w-7 rounded bg-white/20" />
            ) : (
              <DayBar day={day} weekDays={days} maxHeight={BAR_HEIGHT} />
            )}
            <Text variant="caption" color="white">
              {getWeekdayName(day.localDate).charAt(0)}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-7 gap-y-2">
        <ImageStat
          label={totals.workoutCount === 1 ? 'Workout' : 'Workouts'}
          value={formatNumber(totals.workoutCount)}
        />
        <ImageStat label="Time" value={formatDuration(totals.durationSec)} />
        {totals.distanceM > 0 && (
          <ImageStat label="Distance" value={formatReportDistance(totals.distanceM, units)} />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2 border-t border-white/20 pt-4">
        <Logo size={26} isOnDark />
        <Text variant="heading" weight="bold" color="white" className="grow">
          Exerta
        </Text>
        <Text variant="label" color="heroAccent">
          Know your effort.
        </Text>
      </View>
    </LinearGradient>
  );
}

function ImageStat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="section" color="white">
        {value}
      </Text>
      <Text variant="label" color="heroAccent">
        {label}
      </Text>
    </View>
  );
}
