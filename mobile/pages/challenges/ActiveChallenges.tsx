import { groupCurrentChallenges } from '@exerta/domain/challenges/groups';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChallengeList } from '@/hooks/useChallenges';
import { useCurrentMinute } from '@/hooks/useClock';
import { useOpenTab } from '@/navigation/useOpenTab';

import { ChallengeCard } from './ChallengeCard';

const MAX_CARD_COUNT = 3;

/** Home's section of joined challenges. */
export function ActiveChallenges(): ReactNode {
  const openTab = useOpenTab();
  const now = useCurrentMinute();
  const { data, error } = useChallengeList('current');
  const challenges = data && groupCurrentChallenges(data, now).joined.slice(0, MAX_CARD_COUNT);

  function openChallenges(): void {
    openTab({ screen: 'Community', params: { section: 'challenges' } });
  }

  return (
    <>
      <SectionHeader title="Challenges" action={{ label: 'See all', onPress: openChallenges }} />
      {challenges?.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      {challenges?.length === 0 && (
        <Card>
          <ListRow
            icon="ribbon"
            title="Find a challenge"
            subtitle="Weekly and monthly goals for every level"
            onPress={openChallenges}
          />
        </Card>
      )}
      {!challenges && !error && <Skeleton heights={[104]} />}
      {!challenges && error && (
        <Card>
          <ListRow
            icon="cloud-offline-outline"
            iconColor="muted"
            title="Challenges didn’t load"
            subtitle="Pull down to try again"
          />
        </Card>
      )}
    </>
  );
}
