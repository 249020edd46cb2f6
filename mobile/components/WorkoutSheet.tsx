import type { Workout } from '@exerta/domain/schemas/workout';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListState } from '@/hooks/queryState';

import { Button } from './ui/Button';
import { ErrorBanner } from './ui/ErrorBanner';
import { QueryContent } from './ui/QueryContent';
import { Sheet, type SheetProps } from './ui/Sheet';
import { Text } from './ui/Text';
import { WorkoutRow } from './WorkoutRow';

interface WorkoutSheetProps extends Omit<SheetProps, 'title'> {
  list: ListState<Workout>;
  emptyMessage: string;
  onSelect: (workout: Workout) => void;
}

/** A list of workouts in a sheet, which closes when one is chosen. */
export function WorkoutSheet({
  list,
  emptyMessage,
  isOpen,
  onSelect,
  onClose,
}: WorkoutSheetProps): ReactNode {
  function selectWorkout(workout: Workout): void {
    onClose();
    onSelect(workout);
  }

  return (
    <Sheet title="Choose a workout" isOpen={isOpen} onClose={onClose}>
      <QueryContent query={list} skeletonHeights={[56, 56, 56]}>
        {(workouts) => (
          <View className="gap-5">
            {workouts.map((workout) => (
              <WorkoutRow
                key={workout.id}
                workout={workout}
                onPress={() => selectWorkout(workout)}
              />
            ))}
            {workouts.length === 0 && !list.hasNextPage && (
              <Text color="muted">{emptyMessage}</Text>
            )}
            {list.hasNextPage && (
              <>
                <ErrorBanner error={list.error} />
                <Button variant="raised" label="Show older" onPress={list.loadNextPage} />
              </>
            )}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}
