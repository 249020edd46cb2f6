import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

export function StartWorkoutButton({ variant }: { variant: 'primary' | 'hero' }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="play"
      label="Start workout"
      onPress={() => navigation.navigate('StartWorkout')}
    />
  );
}
