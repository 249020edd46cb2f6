import { formatCount } from '@exerta/domain/format';
import { isGuidelineMet } from '@exerta/domain/insights/guideline';
import type { GuidelineProgress } from '@exerta/domain/schemas/insightReport';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';

import { InfoButton } from './InfoButton';

const ACTIVE_MINUTES = { topic: 'activeMinutes', icon: 'walk', unit: 'active minute' } as const;

const GUIDELINES = {
  activeMinutes: { ...ACTIVE_MINUTES, note: 'Harder minutes count double.' },
  youthActiveMinutes: { ...ACTIVE_MINUTES, note: 'That’s an hour a day.' },
  strengthDays: {
    topic: 'strengthDays',
    icon: 'barbell',
    unit: 'strength day',
    note: 'Any length counts.',
  },
} as const;

export function GuidelineCard({ progress }: { progress: GuidelineProgress }): ReactNode {
  const { topic, icon, unit, note } = GUIDELINES[progress.kind];
  return (
    <Card className="flex-row">
      <View className="flex-1 flex-row items-center gap-3.5">
        <ProgressRing fraction={progress.value / progress.goal} color="zone2">
          <Icon name={isGuidelineMet(progress) ? 'checkmark' : icon} size={24} color="zone2Text" />
        </ProgressRing>
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {formatCount(progress.value, unit)}
          </Text>
          <Text variant="label" color="muted">
            The guideline is {progress.goal} a week. {note}
          </Text>
        </View>
      </View>
      <InfoButton topic={topic} />
    </Card>
  );
}
