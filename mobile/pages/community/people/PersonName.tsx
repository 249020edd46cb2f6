import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';

import { CoachTag } from './CoachTag';

/** A name with its Coach label. The signed-in user is "You". */
export function PersonName({ person }: { person: PublicUser }): ReactNode {
  const isCurrentUser = person.id === useAccount().userId;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text weight="semibold" numberOfLines={1} className="shrink">
        {isCurrentUser ? 'You' : person.displayName}
      </Text>
      {person.isCoach && <CoachTag />}
    </View>
  );
}
