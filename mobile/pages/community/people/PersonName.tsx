import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';

/** A name on one line with its Coach label. The signed-in user is "You". */
export function PersonName({ person }: { person: PublicUser }): ReactNode {
  const isCurrentUser = person.id === useAccount().userId;
  return (
    <View className="flex-row items-center gap-1.5">
      <Text weight="semibold" numberOfLines={1} className="shrink">
        {isCurrentUser ? 'You' : person.displayName}
      </Text>
      {person.isCoach && <Tag size="small" color="primaryText" label="Coach" />}
    </View>
  );
}
