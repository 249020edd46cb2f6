import type { LocalDate } from '@exerta/domain/localDate';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

interface WeekStepperProps extends Pick<InsightDetail, 'previousWeekStart' | 'nextWeekStart'> {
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
