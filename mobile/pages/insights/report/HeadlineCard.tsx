import { describeTargetResult, describeWeek } from '@exerta/domain/insights/headline';
import type { Insight } from '@exerta/domain/schemas/insight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { HeroPoints } from '../HeroPoints';
import { PointsChangeTag } from '../PointsChangeTag';
import { InfoButton } from './InfoButton';

export function HeadlineCard({ insight }: { insight: Insight }): ReactNode {
  const targetResult = describeTargetResult(insight);
  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <HeroPoints effortPoints={insight.effortPoints} singularUnit="point" />
        <PointsChangeTag insight={insight} isOnHero />
      </View>
      <View className="flex-row items-end gap-3">
        <View className="flex-1 gap-1.5">
          <Text variant="heading" color="white">
            {describeWeek(insight)}
          </Text>
          {targetResult && (
            <View className="flex-row items-center gap-1.5">
              {targetResult.isCelebrated && (
                <Icon name="checkmark-circle" size={18} color="heroAccent" />
              )}
              <Text variant="label" color="white" className="flex-1">
                {targetResult.text}
              </Text>
            </View>
          )}
        </View>
        <InfoButton topic="points" variant="hero" />
      </View>
    </HeroCard>
  );
}
