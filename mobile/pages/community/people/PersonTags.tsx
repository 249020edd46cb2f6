import type { Person } from '@exerta/domain/schemas/people';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

export function PersonTags({ person: { isCoach, isFollower } }: { person: Person }): ReactNode {
  if (!isCoach && !isFollower) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {isCoach && <Tag size="small" color="primaryText" label="Coach" />}
      {isFollower && (
        <Text variant="label" color="muted">
          Follows you
        </Text>
      )}
    </View>
  );
}
