import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { WorkoutRow } from '@/components/WorkoutRow';
import { WorkoutSheet } from '@/components/WorkoutSheet';
import { useWorkout, useWorkoutList } from '@/hooks/useWorkouts';

import type { DraftEditor } from './useDraftEditor';

export function DraftWorkout({ editor: { draft, editDraft } }: { editor: DraftEditor }): ReactNode {
  const list = useWorkoutList();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {draft.workoutId === null ? (
        <ListRow
          icon="fitness"
          title="Attach a workout"
          subtitle="Heart rate stays private"
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <AttachedWorkout
          workoutId={draft.workoutId}
          onPress={() => setIsSheetOpen(true)}
          onRemove={() => editDraft({ workoutId: null })}
        />
      )}
      <WorkoutSheet
        list={list}
        emptyMessage="No workouts yet. Record or log one, then share it here."
        isOpen={isSheetOpen}
        onSelect={(workout) => editDraft({ workoutId: workout.id })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface AttachedWorkoutProps {
  workoutId: string;
  onPress: () => void;
  onRemove: () => void;
}

function AttachedWorkout({ workoutId, onPress, onRemove }: AttachedWorkoutProps): ReactNode {
  const { data: workout } = useWorkout(workoutId);
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          {workout ? (
            <WorkoutRow workout={workout} onPress={onPress} />
          ) : (
            <Text color="muted">This workout isn’t available.</Text>
          )}
        </View>
        <IconButton
          variant="plain"
          icon="close"
          label="Remove workout"
          onPress={onRemove}
          className="-mr-3"
        />
      </View>
      <Text variant="label" color="muted">
        Followers see your effort, pace and route shape, without its start and finish. Heart rate,
        calories and notes stay private.
      </Text>
    </View>
  );
}
