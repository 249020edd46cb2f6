import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { formatWeekRange } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';
import { useInsight } from '@/hooks/useInsights';
import type { ScreenProps } from '@/navigation/stack';

import { ReportCards } from './ReportCards';
import { ShareReportButton } from './share/ShareReportButton';

export function InsightReportScreen({
  route,
  navigation,
}: ScreenProps<'InsightReport'>): ReactNode {
  const { weekStart } = route.params;
  const query = useInsight(weekStart);
  const title = formatWeekRange(weekStart, useToday());
  const shareButton = query.data && query.data.workouts > 0 && (
    <ShareReportButton insight={query.data} />
  );
  return (
    <Screen header={<ScreenHeader title={title} action={shareButton} />}>
      {/* The key returns the scroll position to the top when another week opens. */}
      <ScrollContent key={weekStart} onRefresh={query.refetch}>
        <QueryContent query={query} skeletonHeights={[170, 170, 164, 220]}>
          {(insight) => (
            <ReportCards
              insight={insight}
              onOpenWeek={(otherWeekStart) => navigation.setParams({ weekStart: otherWeekStart })}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
