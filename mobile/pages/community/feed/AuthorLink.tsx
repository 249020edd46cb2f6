import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatTimeAgo } from '@/helper/timeAgo';
import { useCurrentMinute } from '@/hooks/useClock';

import { PersonName } from '../people/PersonName';

interface AuthorLinkProps {
  /** A post or a comment. */
  content: { author: PublicUser; createdAt: string };
  timePrefix?: string;
  avatarSize?: number;
}

/** Who wrote something, and when. It opens their profile. */
export function AuthorLink({
  content: { author, createdAt },
  timePrefix = '',
  avatarSize,
}: AuthorLinkProps): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Person', { userId: author.id })}
      className="mr-1 min-h-11 flex-1 flex-row items-center gap-2.5">
      <Avatar user={author} size={avatarSize} />
      <View className="flex-1">
        <PersonName person={author} />
        <Text variant="label" color="muted">
          {timePrefix + formatTimeAgo(createdAt, now)}
        </Text>
      </View>
    </Pressable>
  );
}
