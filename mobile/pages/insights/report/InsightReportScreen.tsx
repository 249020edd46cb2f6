import type { LocalDate } from '@exerta/domain/localDate';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { formatWeekRange } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';
import { useInsight, useInsightList } from '@/hooks/useInsights';
import type { ScreenProps } from '@/navigation/stack';

import { ReportCards } from './ReportCards';
import { ShareReportButton } from './share/ShareReportButton';
import { findAdjacentWeeks, WeekStepper } from './WeekStepper';

export function InsightReportScreen({
  route,
  navigation,
}: ScreenProps<'InsightReport'>): ReactNode {
  const { weekStart } = route.params;
  const query = useInsight(weekStart);
  const { data: listedInsights = [] } = useInsightList();
  const title = formatWeekRange(weekStart, useToday());
  const shareButton = query.data && query.data.workouts > 0 && (
    <ShareReportButton insight={query.data} />
  );
  function openWeek(otherWeekStart: LocalDate): void {
    navigation.setParams({ weekStart: otherWeekStart });
  }

  return (
    <Screen header={<ScreenHeader title={title} action={shareButton} />}>
      {/* The key returns the scroll position to the top when another week opens. */}
      <ScrollContent key={weekStart} onRefresh={query.refetch}>
        <WeekStepper
          {...(query.data ?? findAdjacentWeeks(listedInsights, weekStart))}
          onOpenWeek={openWeek}
        />
        <QueryContent query={query} skeletonHeights={[170, 170, 164, 220]}>
          {(insight) => <ReportCards insight={insight} onOpenWeek={openWeek} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
