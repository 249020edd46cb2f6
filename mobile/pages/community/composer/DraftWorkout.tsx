import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WorkoutRow } from '@/components/WorkoutRow';
import { useWorkout, useWorkoutList } from '@/hooks/useWorkouts';

interface DraftWorkoutProps {
  workoutId: string | null;
  onChange: (workoutId: string | null) => void;
}

export function DraftWorkout({ workoutId, onChange }: DraftWorkoutProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectWorkout(selectedId: string): void {
    setIsPickerOpen(false);
    onChange(selectedId);
  }

  return (
    <Card>
      {workoutId === null ? (
        <ListRow
          icon="fitness"
          title="Attach a workout"
          subtitle="Heart rate stays private"
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <>
          <AttachedWorkout workoutId={workoutId} onPress={() => setIsPickerOpen(true)} />
          <Button
            variant="raised"
            size="small"
            label="Remove workout"
            onPress={() => onChange(null)}
          />
        </>
      )}
      <Sheet title="Choose a workout" isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <WorkoutChoices onSelect={selectWorkout} />
      </Sheet>
    </Card>
  );
}

function AttachedWorkout({
  workoutId,
  onPress,
}: {
  workoutId: string;
  onPress: () => void;
}): ReactNode {
  const { data: workout } = useWorkout(workoutId);
  if (!workout) return <Text color="muted">This workout isn’t available.</Text>;
  return (
    <>
      <WorkoutRow workout={workout} onPress={onPress} />
      <Text variant="label" color="muted">
        Followers see your effort and the shape of your route without its start and finish. Heart
        rate, calories and notes stay private.
      </Text>
    </>
  );
}

function WorkoutChoices({ onSelect }: { onSelect: (workoutId: string) => void }): ReactNode {
  const list = useWorkoutList();
  return (
    <QueryContent query={list} skeletonHeights={[56, 56, 56]}>
      {(workouts) => (
        <View className="gap-5">
          {workouts.length === 0 && (
            <EmptyState
              icon="fitness-outline"
              title="No workouts yet"
              message="Record or log a workout, then share it here."
            />
          )}
          {workouts.map((workout) => (
            <WorkoutRow key={workout.id} workout={workout} onPress={() => onSelect(workout.id)} />
          ))}
          {list.hasNextPage && (
            <Button variant="raised" label="Show older workouts" onPress={list.loadNextPage} />
          )}
        </View>
      )}
    </QueryContent>
  );
}
