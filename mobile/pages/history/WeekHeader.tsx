import {
  formatCount,
  formatDistance,
  formatDuration,
  formatPoints,
  joinQuantity,
} from '@exerta/domain/format';
import { addDays, getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import type { Units } from '@exerta/domain/units';
import type { HistoryWeek } from '@exerta/domain/workout/history';
import type { WorkoutTotals } from '@exerta/domain/workout/totals';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatWeekRange } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';
import { useUser } from '@/hooks/useUser';

export function WeekHeader({ week: { weekStart, totals } }: { week: HistoryWeek }): ReactNode {
  const { units } = useUser();
  const today = useToday();
  return (
    <View className="pt-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="section">
          {formatWeekTitle(weekStart, today)}
        </Text>
        {totals && (
          <Text weight="bold" color="primaryText">
            {formatPoints(totals.effortPoints)} points
          </Text>
        )}
      </View>
      <Text variant="label" color="muted">
        {totals ? formatTotals(totals, units) : 'Totals show once the whole week has loaded'}
      </Text>
    </View>
  );
}

function formatWeekTitle(weekStart: LocalDate, today: LocalDate): string {
  if (weekStart === getWeekStart(today)) return 'This week';
  if (weekStart === getWeekStart(addDays(today, -7))) return 'Last week';
  return formatWeekRange(weekStart, today);
}

function formatTotals(
  { workoutCount, durationSec, distanceM }: WorkoutTotals,
  units: Units,
): string {
  const parts = [formatCount(workoutCount, 'workout'), formatDuration(durationSec)];
  if (distanceM > 0) parts.push(joinQuantity(formatDistance(distanceM, units, 1)));
  return parts.join(' · ');
}
