import { canJoin, canLeave } from '@exerta/domain/challenges/schedule';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAccount } from '@/hooks/useAccount';
import { useChallenge, useParticipants } from '@/hooks/useChallenges';
import { useCurrentMinute } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/stack';

import { ChallengeHero } from './ChallengeHero';
import { ChallengeRules } from './ChallengeRules';
import { DeleteButton } from './DeleteButton';
import { JoinButton } from './JoinButton';
import { LeaveButton } from './LeaveButton';
import { ParticipantRow } from './ParticipantRow';

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>): ReactNode {
  const { challengeId } = route.params;
  const { userId } = useAccount();
  const now = useCurrentMinute();
  const query = useChallenge(challengeId);
  const participants = useParticipants(challengeId);
  const isCreator = query.data?.creator?.id === userId;

  function refetchQueries(): Promise<unknown> {
    return Promise.all([query.refetch(), participants.refetch()]);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Challenge"
          action={isCreator && <DeleteButton challengeId={challengeId} />}
        />
      }
      footer={query.data && canJoin(query.data, now) && <JoinButton challenge={query.data} />}>
      <View className={`flex-1 ${query.data ? '' : 'px-5'}`}>
        <QueryContent query={query} skeletonHeights={[180, 200, 72]}>
          {(challenge) => (
            <PagedList
              list={{ ...participants, refetch: refetchQueries }}
              skeletonHeight={72}
              keyExtractor={(participant) => participant.userId}
              renderItem={({ item }) => <ParticipantRow challenge={challenge} participant={item} />}
              ListHeaderComponent={
                <View className="gap-3 pb-3">
                  <ChallengeHero challenge={challenge} />
                  <ChallengeRules challenge={challenge} />
                  <SectionHeader title="You and your friends" />
                </View>
              }
              emptyState={
                <Card>
                  <ListRow
                    icon="flag"
                    title="Be the first"
                    subtitle="Nobody you follow has joined yet"
                  />
                </Card>
              }
              footer={canLeave(challenge, now) && <LeaveButton challengeId={challengeId} />}
            />
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}
