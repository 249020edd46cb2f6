import type { BadgeGroups } from '@exerta/domain/badgeGroups';
import type { Badge } from '@exerta/domain/schemas/badge';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BadgeMedal } from '@/components/BadgeMedal';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useBadges } from '@/hooks/useBadges';

import { BadgeTile } from './BadgeTile';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function BadgesScreen(): ReactNode {
  const query = useBadges();
  return (
    <Screen header={<ScreenHeader title="Badges" />}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeletonHeights={[150, 200, 200]}>
          {(badges) => (
            <>
              <BadgeSummary {...badges} />
              <BadgeGrid title="Earned" badges={badges.earned} />
              <BadgeGrid title="Locked" badges={badges.locked} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function BadgeSummary({ earned, totalCount }: BadgeGroups): ReactNode {
  const [latestBadge] = earned;
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="hero" color="white">
              {earned.length}
            </Text>
            <Text color="white">of {totalCount} earned</Text>
          </View>
          <Text variant="label" weight="medium" color="white">
            {latestBadge ? `Latest: ${latestBadge.name}` : 'One workout earns your first'}
          </Text>
        </View>
        <BadgeMedal code={latestBadge?.code ?? 'first_workout'} size={80} />
      </View>
      <ProgressBar label="Badges earned" fraction={earned.length / totalCount} color="heroAccent" />
    </HeroCard>
  );
}

function BadgeGrid({ title, badges }: { title: string; badges: Badge[] }): ReactNode {
  const isSingleColumn = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE;
  if (badges.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <View className="-m-1.5 flex-row flex-wrap">
        {badges.map((badge) => (
          <View key={badge.code} className={`grow p-1.5 ${isSingleColumn ? 'w-full' : 'w-1/2'}`}>
            <BadgeTile badge={badge} />
          </View>
        ))}
      </View>
    </>
  );
}
