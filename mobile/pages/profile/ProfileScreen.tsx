import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useActivitySummary } from '@/hooks/useActivitySummary';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/stack';

import { IdentityCard } from './IdentityCard';
import { StreakCards } from './StreakCards';
import { ZoneList } from './ZoneList';
import { BadgesCard } from '../badges/BadgesCard';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const queryClient = useQueryClient();
  const summaryQuery = useActivitySummary();
  const { restingHr, effectiveMaxHr } = useUser();

  function openSettings(): void {
    navigation.navigate('Settings');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Profile"
          action={<IconButton icon="settings-outline" label="Settings" onPress={openSettings} />}
        />
      }>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <IdentityCard />
        <QueryContent query={summaryQuery} skeletonHeights={[140]}>
          {(summary) => <StreakCards summary={summary} />}
        </QueryContent>
        <BadgesCard />
        <SectionHeader
          title="Your zones"
          action={{ label: 'Edit', onPress: () => navigation.navigate('EditProfile') }}
        />
        <Card>
          <ZoneList heartRates={{ restingHr, maxHr: effectiveMaxHr }} />
        </Card>
        <Card>
          <ListRow
            icon="clipboard"
            iconColor="violetText"
            title="Plans"
            subtitle="Workouts with effort targets"
            onPress={() => navigation.navigate('Plans')}
          />
          <ListRow
            icon="settings"
            title="Settings"
            subtitle="Audio, units and account"
            onPress={openSettings}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
