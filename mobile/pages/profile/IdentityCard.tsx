import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';

export function IdentityCard(): ReactNode {
  const user = useUser();
  return (
    <HeroCard>
      <View className="flex-row items-center gap-4">
        <Avatar user={user} size={68} />
        <View className="flex-1">
          <Text role="heading" variant="figure" color="white">
            {user.displayName}
          </Text>
          <Text color="white" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </View>
      </View>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {user.isCoach && <Tag icon="school" label="Coach" color="white" />}
        <Tag
          icon="calendar"
          label={`Joined ${format(user.createdAt, 'MMMM yyyy')}`}
          color="white"
        />
      </View>
    </HeroCard>
  );
}
