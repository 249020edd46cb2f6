import { groupCurrentChallenges } from '@exerta/domain/challenges/groups';
import type { Challenge, ChallengeStatus } from '@exerta/domain/schemas/challenge';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useChallengeList } from '@/hooks/useChallenges';
import { useCurrentMinute } from '@/hooks/useClock';

import { ChallengeCard } from './ChallengeCard';

const STATUS_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'completed', label: 'Completed' },
  { value: 'expired', label: 'Expired' },
] as const;

const EMPTY_STATES = {
  current: {
    icon: 'ribbon-outline',
    title: 'No challenges right now',
    message: 'Set a goal for yourself and your followers.',
  },
  completed: {
    icon: 'trophy-outline',
    title: 'No completed challenges yet',
    message: 'Reach a challenge’s minutes in time and it’s kept here.',
  },
  expired: {
    icon: 'hourglass-outline',
    title: 'No expired challenges',
    message: 'When time runs out on a challenge you joined, it moves here.',
  },
} as const;

/** A string is the heading of a section. */
type Row = Challenge | string;

export function ChallengesSection(): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const [status, setStatus] = useState<ChallengeStatus>('current');
  const list = useChallengeList(status);
  const isCurrent = status === 'current';
  const createAction = {
    label: 'Create a challenge',
    onPress: () => navigation.navigate('NewChallenge'),
  };
  const findAction = { label: 'Find a challenge', onPress: () => setStatus('current') };

  return (
    <PagedList<Row>
      list={isCurrent ? { ...list, data: list.data && buildCurrentRows(list.data, now) } : list}
      skeletonHeight={104}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={item} />
        ) : (
          <ChallengeCard challenge={item} isLeaveOffered />
        )
      }
      ListHeaderComponent={
        <View className="flex-row items-center gap-2 pb-2">
          <View className="flex-1">
            <ChipGroup
              variant="neutral"
              label="Challenge status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          </View>
          <IconButton icon="add" {...createAction} />
        </View>
      }
      emptyState={
        <EmptyState {...EMPTY_STATES[status]} action={isCurrent ? createAction : findAction} />
      }
      footer={
        isCurrent &&
        Boolean(list.data?.length) && (
          <Card>
            <ListRow
              icon="people"
              title="Challenge your followers"
              subtitle="You choose the effort and minutes"
              onPress={createAction.onPress}
            />
          </Card>
        )
      }
    />
  );
}

function buildCurrentRows(challenges: Challenge[], now: number): Row[] {
  const { joined, available } = groupCurrentChallenges(challenges, now);
  return [
    ...(joined.length > 0 ? ['Joined', ...joined] : []),
    ...(available.length > 0 ? ['Available', ...available] : []),
  ];
}
