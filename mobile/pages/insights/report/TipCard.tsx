import { formatWeekPoints } from '@exerta/domain/insights/formatFigures';
import { addWeeks } from '@exerta/domain/insights/weeks';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatWeekRange } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';

import { InfoButton } from './InfoButton';

export function TipCard({ insight }: { insight: InsightDetail }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { weekStart, tipCode, tipTitle, tip, followUp, nextTarget } = insight;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="bulb" color="zone3" size={36} />
        <Text role="heading" variant="heading" className="flex-1">
          {tipTitle}
        </Text>
      </View>
      <Text color="muted">{tip}</Text>
      {tipCode === 'max_hr_exceeded' && (
        <Button
          variant="raised"
          size="small"
          label="Open Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      {nextTarget !== null && (
        <View className="flex-row items-center gap-2 rounded-tile bg-primary/[0.14] px-3.5 py-3">
          <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="label" weight="medium">
              Target for {formatWeekRange(addWeeks(weekStart, 1), today)}
            </Text>
            <Text weight="bold">{formatWeekPoints(nextTarget)}</Text>
          </View>
          <InfoButton topic="target" />
        </View>
      )}
      {followUp && (
        <View className="flex-row gap-2">
          <Icon
            name={followUp.isCleared ? 'checkmark-circle' : 'alert-circle'}
            color={followUp.isCleared ? 'success' : 'warning'}
            size={18}
          />
          <Text variant="label" color="muted" className="flex-1">
            <Text variant="label" weight="semibold">
              Since the previous tip:
            </Text>{' '}
            {followUp.text}
          </Text>
        </View>
      )}
    </Card>
  );
}
