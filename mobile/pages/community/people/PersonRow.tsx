import type { Person } from '@exerta/domain/schemas/people';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

import { PersonTags } from './PersonTags';

interface PersonRowProps {
  person: Person;
  ActionButton: ComponentType<{ person: Person }>;
}

export function PersonRow({ person, ActionButton }: PersonRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-2">
      <Pressable
        onPress={() => navigation.navigate('Person', { userId: person.id })}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2">
        <Avatar user={person} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2}>
            {person.displayName}
          </Text>
          <PersonTags person={person} />
        </View>
      </Pressable>
      {/* The key keeps a recycled row from showing another person's pending request. */}
      <ActionButton key={person.id} person={person} />
    </View>
  );
}
