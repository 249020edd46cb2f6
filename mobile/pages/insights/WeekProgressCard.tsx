import { formatNumber } from '@exerta/domain/format';
import type { ActivitySummary } from '@exerta/domain/recentActivity';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';

export function WeekProgressCard({
  title,
  summary,
  children,
}: PropsWithChildren<{ title: string; summary: ActivitySummary }>): ReactNode {
  return (
    <HeroCard>
      <Text role="heading" variant="label" weight="semibold" color="white">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="hero" color="white">
          {formatNumber(summary.week.effortPoints)}
        </Text>
        <Text color="white">effort points</Text>
      </View>
      {children}
    </HeroCard>
  );
}
