import { listHighlights, type Highlight } from '@exerta/domain/insights/highlights';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BadgeMedal } from '@/components/BadgeMedal';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useUser } from '@/hooks/useUser';

const HIGHLIGHT_ICONS: Record<Highlight['kind'], Pick<ListRowProps, 'icon' | 'iconColor'>> = {
  record: { icon: 'trophy', iconColor: 'zone3' },
  hardest: { icon: 'flame', iconColor: 'zone4' },
  longest: { icon: 'time', iconColor: 'zone1' },
};

export function HighlightsCard({ insight }: { insight: InsightDetail }): ReactNode {
  const navigation = useNavigation();
  const { units } = useUser();
  const { records, weekWorkouts, achievements } = insight;
  return (
    <Card title="Highlights">
      {listHighlights(records, weekWorkouts, units).map(({ kind, title, subtitle, workoutId }) => (
        <ListRow
          key={title}
          {...HIGHLIGHT_ICONS[kind]}
          title={title}
          subtitle={subtitle}
          onPress={
            workoutId ? () => navigation.navigate('WorkoutReview', { workoutId }) : undefined
          }
        />
      ))}
      {achievements.challenges.map(({ id, title }) => (
        <ListRow
          key={id}
          icon="ribbon"
          iconColor="violetText"
          title={title}
          subtitle="Challenge completed"
          onPress={() => navigation.navigate('Challenge', { challengeId: id })}
        />
      ))}
      {achievements.badges.map(({ code, name }) => (
        <View key={code} className="flex-row items-center gap-3">
          <BadgeMedal code={code} size={44} />
          <View className="flex-1">
            <ListRow
              title={name}
              subtitle="Badge earned"
              onPress={() => navigation.navigate('Badges')}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
