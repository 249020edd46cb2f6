import { MAX_SEARCH_LENGTH, type FollowDirection } from '@exerta/domain/schemas/people';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useFollows, usePeopleSearch } from '@/hooks/usePeople';

import { CardList } from '../CardList';
import { FollowButton } from './FollowButton';
import { NudgeButton } from './NudgeButton';
import { PersonRow } from './PersonRow';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

const DIRECTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'followers', label: 'Followers' },
] as const;

const EMPTY_STATES = {
  following: {
    title: 'Find your people',
    message: 'Follow friends, family or your coach to see their workouts and nudge them.',
  },
  followers: {
    title: 'No followers yet',
    message: 'People who follow you see your posts and can nudge you.',
  },
};

export function PeopleSection(): ReactNode {
  const searchFieldRef = useRef<TextInput>(null);
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  return (
    <>
      <View className="flex-row items-center gap-2 px-5">
        <TextField
          ref={searchFieldRef}
          label="Search people"
          isLabelHidden
          placeholder="Search by name"
          value={typedText}
          onChangeText={setTypedText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          className="flex-1"
        />
        {typedText !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => setTypedText('')} />
        )}
      </View>
      {searchText === '' ? (
        <FollowLists onFindPeople={() => searchFieldRef.current?.focus()} />
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </>
  );
}

function FollowLists({ onFindPeople }: { onFindPeople: () => void }): ReactNode {
  const [direction, setDirection] = useState<FollowDirection>('following');
  const list = useFollows(direction);
  const ActionButton = direction === 'following' ? NudgeButton : FollowButton;
  return (
    <>
      <View className="px-5 py-1.5">
        <ChipGroup
          variant="neutral"
          label="People"
          options={DIRECTIONS}
          value={direction}
          onChange={setDirection}
        />
      </View>
      <CardList
        key={direction}
        list={list}
        getKey={(person) => person.id}
        renderRow={(person) => <PersonRow person={person} ActionButton={ActionButton} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            {...EMPTY_STATES[direction]}
            action={{ label: 'Find people', onPress: onFindPeople }}
          />
        }
      />
    </>
  );
}

function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const list = usePeopleSearch(useDebouncedValue(searchText, SEARCH_DELAY_MS));
  return (
    <View className="flex-1 pt-3">
      <CardList
        list={list}
        getKey={(person) => person.id}
        renderRow={(person) => <PersonRow person={person} ActionButton={FollowButton} />}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="Nobody by that name"
            message="Check the spelling, or try just a first or last name."
          />
        }
      />
    </View>
  );
}
