import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TabParamList } from '@/navigation/TabNavigator';

import { ChallengesSection } from '../challenges/ChallengesSection';
import { FeedSection } from './feed/FeedSection';
import { LeaderboardSection } from './leaderboard/LeaderboardSection';
import { PeopleSection } from './people/PeopleSection';

const SECTIONS = [
  { value: 'feed', label: 'Feed' },
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'challenges', label: 'Challenges' },
  { value: 'people', label: 'People' },
] as const;

export type CommunitySection = (typeof SECTIONS)[number]['value'];

export function CommunityScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Community'>): ReactNode {
  const navigation = useNavigation();
  const { section } = route.params;
  return (
    <Screen
      header={
        <>
          <TabHeader
            title="Community"
            action={
              <IconButton
                icon="create-outline"
                label="New post"
                onPress={() => navigation.navigate('Composer')}
              />
            }
          />
          <SegmentedControl
            label="Community section"
            options={SECTIONS}
            value={section}
            onChange={(value) => tabNavigation.setParams({ section: value })}
          />
        </>
      }>
      {section === 'feed' && <FeedSection />}
      {section === 'leaderboard' && <LeaderboardSection />}
      {section === 'challenges' && <ChallengesSection />}
      {section === 'people' && <PeopleSection />}
    </Screen>
  );
}
