import { formatWeekPoints } from '@exerta/domain/insights/formatFigures';
import type { Insight } from '@exerta/domain/schemas/insight';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ZoneBar } from '@/components/charts/ZoneBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatWeekRange } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';

import { describePointsChange, PointsChangeTag } from './PointsChangeTag';

/** A weekly report in the list. */
export function InsightCard({ insight }: { insight: Insight }): ReactNode {
  const navigation = useNavigation();
  const { weekStart, isRead, tipTitle } = insight;
  const weekRange = formatWeekRange(weekStart, useToday());
  const points = formatWeekPoints(insight.effortPoints);
  const labelParts = [
    weekRange,
    !isRead && 'Unread',
    points,
    describePointsChange(insight),
    tipTitle,
  ];

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('InsightReport', { weekStart })}>
      <Card>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <View className="flex-row items-center gap-1.5">
              {!isRead && <View className="h-2 w-2 rounded-full bg-primaryText" />}
              <Text
                variant="label"
                weight={isRead ? 'regular' : 'semibold'}
                color={isRead ? 'muted' : 'primaryText'}
                className="shrink">
                {weekRange}
              </Text>
            </View>
            <Text variant="section">{points}</Text>
          </View>
          <PointsChangeTag insight={insight} />
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <ZoneBar zoneSec={insight.zoneSec} />
        <View className="flex-row items-center gap-1.5">
          <Icon name="bulb" size={16} color="zone3" />
          <Text variant="label" weight="medium" className="flex-1">
            {tipTitle}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}
