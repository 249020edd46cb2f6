import { formatPoints } from '@exerta/domain/format';
import { formatDayCounts } from '@exerta/domain/insights/days';
import { getWeekdayName } from '@exerta/domain/localDate';
import type { TitledWorkout } from '@exerta/domain/schemas/insight';
import type { ReportDay } from '@exerta/domain/schemas/insightReport';
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WorkoutRow } from '@/components/WorkoutRow';
import { formatLocalDate } from '@/helper/dates';

import { DayBar } from './DayBar';
import { InfoButton } from './InfoButton';

const BAR_HEIGHT = 112;

export function DayByDayCard({
  days,
  workouts,
}: {
  days: ReportDay[];
  workouts: TitledWorkout[];
}): ReactNode {
  return (
    <Card title="Day by day" accessory={<InfoButton topic="days" />}>
      <Text variant="label" color="muted" className="-mt-2.5 self-start">
        {formatDayCounts(days)}
      </Text>
      <View className="-mx-3 flex-row">
        {days.map((day) => (
          <DayColumn
            key={day.localDate}
            day={day}
            workouts={workouts.filter((workout) => workout.localDate === day.localDate)}>
            <DayBar day={day} weekDays={days} maxHeight={BAR_HEIGHT} />
          </DayColumn>
        ))}
      </View>
    </Card>
  );
}

/** Labels the bar in `children`, and lists the day's workouts on a tap. */
function DayColumn({
  day,
  workouts,
  children,
}: PropsWithChildren<{ day: ReportDay; workouts: TitledWorkout[] }>): ReactNode {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const weekday = getWeekdayName(day.localDate);
  const isRestDay = day.workoutCount === 0;
  const points = formatPoints(day.effortPoints);
  const description = isRestDay ? 'rest day' : `${points} points${day.isHard ? ', hard day' : ''}`;

  function openWorkout(workoutId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('WorkoutReview', { workoutId });
  }

  return (
    <>
      <Pressable
        aria-label={`${weekday}: ${description}`}
        disabled={isRestDay}
        onPress={() => setIsSheetOpen(true)}
        className="flex-1 items-center justify-end gap-0.5">
        <Text
          variant="caption"
          weight="medium"
          color={isRestDay ? 'muted' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {isRestDay ? 'Rest' : points}
        </Text>
        {children}
        <View className="mt-1.5 min-h-4 flex-row items-center">
          <Text variant="caption" weight="medium" color="muted">
            {weekday.charAt(0)}
          </Text>
          {day.isHard && <Icon name="flame" size={12} color="zone4Text" />}
        </View>
      </Pressable>
      <Sheet
        title={formatLocalDate(day.localDate, 'EEEE d MMMM')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} onPress={() => openWorkout(workout.id)} />
        ))}
      </Sheet>
    </>
  );
}
