import { formatCoverage } from '@exerta/domain/insights/coverage';
import type { LocalDate } from '@exerta/domain/localDate';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useHasUnsyncedWorkouts, useMarkInsightRead } from '@/hooks/useInsights';

import { ActivitySplitCard } from './ActivitySplitCard';
import { DayByDayCard } from './DayByDayCard';
import { GuidelineCard } from './GuidelineCard';
import { HeadlineCard } from './HeadlineCard';
import { HighlightsCard } from './HighlightsCard';
import { InfoButton } from './InfoButton';
import { PaceCard } from './PaceCard';
import { PeakEffortsCard } from './PeakEffortsCard';
import { TipCard } from './TipCard';
import { TotalTiles } from './TotalTiles';
import { TrainingLoadCard } from './TrainingLoadCard';
import { ZoneTimeCard } from './ZoneTimeCard';

interface ReportCardsProps {
  insight: InsightDetail;
  onOpenWeek: (weekStart: LocalDate) => void;
}

/** Leaves out each card that does not apply to the week. */
export function ReportCards({ insight, onOpenWeek }: ReportCardsProps): ReactNode {
  useMarkInsightRead(insight);
  const hasUnsyncedWorkouts = useHasUnsyncedWorkouts(insight);
  const hasWorkouts = insight.workouts > 0;
  return (
    <>
      {hasUnsyncedWorkouts && (
        <Banner
          icon="sync"
          message="This report will update once your workout changes have synced."
        />
      )}
      <HeadlineCard insight={insight} />
      <TipCard insight={insight} />
      {hasWorkouts && <TotalTiles totals={insight.totals} priorTotals={insight.priorTotals} />}
      {insight.activityTotals.length > 1 && <ActivitySplitCard insight={insight} />}
      {hasWorkouts && <DayByDayCard days={insight.days} workouts={insight.weekWorkouts} />}
      {insight.loadWeeks.some((week) => week.trainingLoad > 0) && (
        <TrainingLoadCard insight={insight} onOpenWeek={onOpenWeek} />
      )}
      {hasWorkouts && (
        <>
          <ZoneTimeCard zoneSec={insight.zoneSec} priorZoneSec={insight.priorTotals.zoneSec} />
          {insight.paceTrend && (
            <PaceCard paceTrend={insight.paceTrend} weekStart={insight.weekStart} />
          )}
          {insight.peakEfforts.length > 0 && <PeakEffortsCard peakEfforts={insight.peakEfforts} />}
          {insight.guideline && <GuidelineCard progress={insight.guideline} />}
          <HighlightsCard insight={insight} />
          <View className="flex-row items-center justify-center gap-2">
            <Text variant="label" color="muted" className="shrink py-3 text-center">
              {formatCoverage(insight.coverage)}
            </Text>
            <InfoButton topic="coverage" />
          </View>
        </>
      )}
    </>
  );
}
