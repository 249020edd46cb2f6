import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useActivitySummary } from '@/hooks/useActivitySummary';

import { FirstWorkoutCard } from './FirstWorkoutCard';
import { HomeHeader } from './HomeHeader';
import { TodayTiles } from './TodayTiles';
import { WeekStrip } from './WeekStrip';
import { ActiveChallenges } from '../challenges/ActiveChallenges';
import { RecentWorkouts } from '../history/RecentWorkouts';
import { UnreadReportCard } from '../insights/UnreadReportCard';
import { WeekProgressCard } from '../insights/WeekProgressCard';
import { PushPromptCard } from '../notifications/PushPromptCard';
import { StartWorkoutButton } from '../recording/StartWorkoutButton';

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  const summaryQuery = useActivitySummary();
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        {/* Recording needs no server, so it is offered even before the figures have loaded. */}
        {!summaryQuery.data && <StartWorkoutButton variant="primary" />}
        <QueryContent query={summaryQuery} skeletonHeights={[76, 176, 132]}>
          {(summary) => (
            <>
              <WeekStrip days={summary.days} />
              {summary.hasWorkouts ? (
                <WeekProgressCard title="This week" summary={summary}>
                  <StartWorkoutButton variant="hero" />
                </WeekProgressCard>
              ) : (
                <FirstWorkoutCard />
              )}
              <TodayTiles summary={summary} />
              <UnreadReportCard />
              {summary.hasWorkouts && <PushPromptCard />}
              <ActiveChallenges />
            </>
          )}
        </QueryContent>
        <RecentWorkouts />
      </ScrollContent>
    </Screen>
  );
}
