import { formatCount } from '@exerta/domain/format';
import { formatLoadRatio } from '@exerta/domain/insights/formatFigures';
import type { LocalDate } from '@exerta/domain/localDate';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import type { LoadStatus } from '@exerta/domain/schemas/insightReport';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

import { Figure } from './Figure';
import { InfoButton } from './InfoButton';
import { LoadChart } from './LoadChart';

const STATUS_TAGS: Record<LoadStatus, { label: string; color: ColorName }> = {
  below: { label: 'Below range', color: 'zone1Text' },
  within: { label: 'In range', color: 'success' },
  above: { label: 'Above range', color: 'warning' },
  spike: { label: 'Well above range', color: 'warning' },
};

interface TrainingLoadCardProps {
  insight: InsightDetail;
  onOpenWeek: (weekStart: LocalDate) => void;
}

export function TrainingLoadCard({ insight, onOpenWeek }: TrainingLoadCardProps): ReactNode {
  const { loadRatio, loadStatus, loadWeeks, missingBaselineWeekCount } = insight;
  const hasEarlierReport = loadWeeks.slice(0, -1).some((week) => week.hasReport);
  return (
    <Card title="Training load" accessory={<InfoButton topic="load" />}>
      {loadRatio === null || loadStatus === null ? (
        <Text color="muted">
          {formatCount(missingBaselineWeekCount, 'more week')} with a workout, and you’ll see how
          your load compares with your usual.
        </Text>
      ) : (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Figure value={formatLoadRatio(loadRatio)} unit="your usual" />
          <Tag {...STATUS_TAGS[loadStatus]} />
        </View>
      )}
      {hasEarlierReport && <LoadChart weeks={loadWeeks} onOpenWeek={onOpenWeek} />}
    </Card>
  );
}
