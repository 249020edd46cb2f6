import type { Person } from '@exerta/domain/schemas/people';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { CoachTag } from './CoachTag';

export function PersonTags({ person: { isCoach, isFollower } }: { person: Person }): ReactNode {
  if (!isCoach && !isFollower) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {isCoach && <CoachTag />}
      {isFollower && (
        <Text variant="label" color="muted">
          Follows you
        </Text>
      )}
    </View>
  );
}
