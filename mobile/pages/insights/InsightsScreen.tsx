import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useActivitySummary } from '@/hooks/useActivitySummary';
import { useInsightList } from '@/hooks/useInsights';

import { FirstReportCard } from './FirstReportCard';
import { InsightCard } from './InsightCard';
import { WeekProgressCard } from './WeekProgressCard';

export function InsightsScreen(): ReactNode {
  const summaryQuery = useActivitySummary();
  const { refetch: refetchList, ...list } = useInsightList();
  // A report can appear while the app is open, and without push permission nothing announces it.
  useFocusEffect(useCallback(() => void refetchList(), [refetchList]));

  return (
    <Screen header={<TabHeader title="Insights" />}>
      <PagedList
        list={{ ...list, refetch: () => Promise.all([refetchList(), summaryQuery.refetch()]) }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {/* When both requests fail, only the list shows its error. */}
            {(summaryQuery.data || list.data || !list.error) && (
              <QueryContent query={summaryQuery} skeletonHeights={[176]}>
                {(summary) => <WeekProgressCard title="This week so far" summary={summary} />}
              </QueryContent>
            )}
            <SectionHeader title="Weekly reports" />
          </View>
        }
        keyExtractor={(insight) => insight.id}
        renderItem={({ item }) => <InsightCard insight={item} />}
        skeletonHeight={130}
        emptyState={<FirstReportCard />}
      />
    </Screen>
  );
}
