import { formatLoadRatio } from '@exerta/domain/insights/formatFigures';
import { isAboveUsualRange, USUAL_LOAD_RATIO } from '@exerta/domain/insights/trainingLoad';
import type { LocalDate } from '@exerta/domain/localDate';
import type { LoadWeek } from '@exerta/domain/schemas/insightReport';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { formatLocalDate } from '@/helper/dates';

import { DateAxis } from './DateAxis';

const CHART_HEIGHT = 108;
const MIN_BAR_HEIGHT = 3;

interface LoadChartProps {
  /** Oldest first, ending with the reported week. */
  weeks: LoadWeek[];
  onOpenWeek: (weekStart: LocalDate) => void;
}

/** One bar per week, over a band that shows the usual range as it was in that week. */
export function LoadChart({ weeks, onOpenWeek }: LoadChartProps): ReactNode {
  const { min: minRatio, max: maxRatio } = USUAL_LOAD_RATIO;
  const loads = weeks.flatMap((week) => [week.trainingLoad, maxRatio * (week.baselineLoad ?? 0)]);
  const scaleHeight = scaleLinear([0, Math.max(...loads)], [0, CHART_HEIGHT]);
  const hasBand = weeks.some((week) => week.baselineLoad !== null);

  return (
    <View className="gap-1.5">
      <View className="flex-row" style={{ height: CHART_HEIGHT }}>
        {weeks.map((week) => (
          <Pressable
            key={week.weekStart}
            aria-label={describeLoadWeek(week)}
            aria-hidden={!week.hasReport}
            disabled={!week.hasReport}
            onPress={() => onOpenWeek(week.weekStart)}
            className="flex-1 items-center justify-end">
            {week.baselineLoad !== null && (
              <View
                className="absolute inset-x-0 bg-primary/20"
                style={{
                  bottom: scaleHeight(minRatio * week.baselineLoad),
                  height: scaleHeight((maxRatio - minRatio) * week.baselineLoad),
                }}
              />
            )}
            <View
              className={`w-[55%] rounded ${getBarClass(week, week === weeks.at(-1))}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, scaleHeight(week.trainingLoad)) }}
            />
          </Pressable>
        ))}
      </View>
      <DateAxis
        dates={weeks.map((week) => week.weekStart)}
        caption={hasBand ? 'Band: your usual range' : undefined}
      />
    </View>
  );
}

function getBarClass({ loadStatus }: LoadWeek, isReportedWeek: boolean): string {
  if (isAboveUsualRange(loadStatus)) return 'bg-zone4';
  return isReportedWeek ? 'bg-primary' : 'bg-muted/50';
}

function describeLoadWeek({ weekStart, loadRatio }: LoadWeek): string {
  const name = `Week of ${formatLocalDate(weekStart, 'd MMMM')}`;
  return loadRatio === null ? name : `${name}: ${formatLoadRatio(loadRatio)} your usual load`;
}
