import { formatNumber } from '@exerta/domain/format';
import { isTargetMet } from '@exerta/domain/insights/target';
import { describeWeekProgress } from '@exerta/domain/insights/weekProgress';
import type { ActivitySummary } from '@exerta/domain/recentActivity';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useCurrentTarget } from '@/hooks/useInsights';

import { HeroPoints } from './HeroPoints';

export function WeekProgressCard({
  title,
  summary: { week, lastWeekToDate },
  children,
}: PropsWithChildren<{ title: string; summary: ActivitySummary }>): ReactNode {
  const today = useToday();
  const target = useCurrentTarget();
  const { effortPoints } = week;
  return (
    <HeroCard>
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="label" weight="semibold" color="white">
          {title}
        </Text>
        {target !== null &&
          (isTargetMet({ effortPoints, target }) ? (
            <Tag color="white" icon="checkmark" label={`Target ${formatNumber(target)} met`} />
          ) : (
            <Tag color="white" label={`Target ${formatNumber(target)}`} />
          ))}
      </View>
      <HeroPoints effortPoints={effortPoints} singularUnit="effort point" />
      {target !== null && (
        <ProgressBar
          label="Progress toward this week’s target"
          fraction={Math.round(effortPoints) / target}
          color="heroAccent"
        />
      )}
      <Text variant="label" color="white">
        {describeWeekProgress(effortPoints, lastWeekToDate.effortPoints, today)}
      </Text>
      {children}
    </HeroCard>
  );
}
