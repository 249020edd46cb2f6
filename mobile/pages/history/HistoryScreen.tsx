import { ACTIVITIES, ACTIVITY_OPTIONS, type ActivityType } from '@exerta/domain/activity';
import type { Workout } from '@exerta/domain/schemas/workout';
import { selectWorkoutToCompare } from '@exerta/domain/workout/comparison';
import { groupWorkoutsByWeek, type HistoryWeek } from '@exerta/domain/workout/history';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { useWorkoutList } from '@/hooks/useWorkouts';

import { WeekHeader } from './WeekHeader';
import { WorkoutCard } from './WorkoutCard';

const TYPE_OPTIONS = [{ value: undefined, label: 'All' }, ...ACTIVITY_OPTIONS];

export function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const [type, setType] = useState<ActivityType>();
  const { data: workouts, cursorDate, ...list } = useWorkoutList({ type });
  const rows = useMemo(
    () =>
      workouts &&
      groupWorkoutsByWeek(workouts, cursorDate).flatMap((week) => [week, ...week.workouts]),
    [workouts, cursorDate],
  );
  const workoutToCompare = selectWorkoutToCompare(workouts ?? []);
  const compareButton = workoutToCompare && (
    <Button
      variant="secondary"
      size="small"
      icon="git-compare-outline"
      label="Compare"
      onPress={() => navigation.navigate('Compare', { workoutId: workoutToCompare.id })}
    />
  );

  return (
    <Screen
      header={
        <>
          <TabHeader title="History" action={compareButton} />
          <ChipGroup
            isScrollable
            label="Activity"
            options={TYPE_OPTIONS}
            value={type}
            onChange={setType}
          />
        </>
      }>
      <PagedList
        // A new filter starts at the top.
        key={type}
        list={{ ...list, data: rows }}
        skeletonHeight={84}
        keyExtractor={(row) => (isWeek(row) ? row.weekStart : row.id)}
        getItemType={(row) => (isWeek(row) ? 'week' : 'workout')}
        renderItem={({ item }) =>
          isWeek(item) ? <WeekHeader week={item} /> : <WorkoutCard workout={item} />
        }
        emptyState={
          <EmptyState
            icon="time-outline"
            title={
              type && type !== 'other' ? `No ${ACTIVITIES[type].noun}s yet` : 'No workouts here yet'
            }
            message="What you record or log shows up here, week by week."
            action={{ label: 'Log a workout', onPress: () => navigation.navigate('ManualLog') }}
          />
        }
      />
    </Screen>
  );
}

function isWeek(row: HistoryWeek | Workout): row is HistoryWeek {
  return 'weekStart' in row;
}
