import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useIsRecording } from '@/hooks/useRecorder';

export function StartWorkoutButton({ variant }: { variant: 'primary' | 'hero' }): ReactNode {
  const navigation = useNavigation();
  const isRecording = useIsRecording();
  return (
    <Button
      variant={variant}
      icon={isRecording ? 'pulse' : 'play'}
      label={isRecording ? 'Back to workout' : 'Start workout'}
      onPress={() => navigation.navigate(isRecording ? 'LiveWorkout' : 'StartWorkout')}
    />
  );
}
