import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { unblockPerson } from '@/api/people';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useBlockedPeople } from '@/hooks/usePeople';

import { CardList } from '../CardList';
import { useRelationshipChange } from './useRelationshipChange';

export function BlockedPeopleScreen(): ReactNode {
  const list = useBlockedPeople();
  return (
    <Screen header={<ScreenHeader title="Blocked people" />}>
      <CardList
        list={list}
        getKey={(person) => person.id}
        renderRow={(person) => <BlockedPersonRow key={person.id} person={person} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nobody is blocked"
            message="To block someone, open the menu on their profile or on one of their posts."
          />
        }
        footer={
          Boolean(list.data?.length) && (
            <Text variant="label" color="muted" className="text-center">
              Someone you unblock can find and follow you again.
            </Text>
          )
        }
      />
    </Screen>
  );
}

function BlockedPersonRow({ person }: { person: PublicUser }): ReactNode {
  const unblock = useRelationshipChange(unblockPerson);
  return (
    <View className="min-h-16 flex-row items-center gap-3 p-2">
      <Avatar user={person} />
      <Text weight="semibold" numberOfLines={2} className="flex-1">
        {person.displayName}
      </Text>
      <Button
        variant="raised"
        size="small"
        label="Unblock"
        aria-label={`Unblock: ${person.displayName}`}
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate(person.id)}
      />
    </View>
  );
}
