import type { LocalDate } from '@exerta/domain/localDate';
import type { Insight, InsightDetail } from '@exerta/domain/schemas/insight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

type AdjacentWeeks = Pick<InsightDetail, 'previousWeekStart' | 'nextWeekStart'>;

interface WeekStepperProps extends AdjacentWeeks {
  onOpenWeek: (weekStart: LocalDate) => void;
}

export function WeekStepper({
  previousWeekStart,
  nextWeekStart,
  onOpenWeek,
}: WeekStepperProps): ReactNode {
  if (previousWeekStart === null && nextWeekStart === null) return null;
  return (
    <View className="-mx-2 -mb-3 flex-row">
      {previousWeekStart !== null && (
        <Button
          variant="link"
          size="small"
          icon="arrow-back"
          label="Previous week"
          className="shrink"
          onPress={() => onOpenWeek(previousWeekStart)}
        />
      )}
      {nextWeekStart !== null && (
        <Button
          variant="link"
          size="small"
          icon="arrow-forward"
          label="Next week"
          className="ml-auto shrink flex-row-reverse"
          onPress={() => onOpenWeek(nextWeekStart)}
        />
      )}
    </View>
  );
}

/** For a report that has not loaded. `insights` is newest first. */
export function findAdjacentWeeks(insights: Insight[], weekStart: LocalDate): AdjacentWeeks {
  const weekStarts = insights.map((insight) => insight.weekStart);
  return {
    previousWeekStart: weekStarts.find((date) => date < weekStart) ?? null,
    nextWeekStart: weekStarts.findLast((date) => date > weekStart) ?? null,
  };
}
