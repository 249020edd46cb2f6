import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { ScreenProps } from '@/navigation/stack';

import { ComparisonChart } from './ComparisonChart';
import { StatComparison } from './StatComparison';
import { useComparison } from './useComparison';
import { WorkoutSelector } from './WorkoutSelector';
import { ZoneComparison } from './ZoneComparison';
import type { StatName } from '../workoutStats';

const SIDES = ['first', 'second'] as const;
const HEADLINE_STATS: StatName[] = ['avgEffort', 'speed', 'calories'];
const DETAIL_STATS: StatName[] = [
  'effortPoints',
  'time',
  'distance',
  'maxEffort',
  'avgHr',
  'elevGain',
  'steps',
];

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactNode {
  const comparison = useComparison(route.params.workoutId);
  const { data: pair, alternatives, setPair } = comparison;
  const swapButton = pair && (
    <IconButton
      icon="swap-horizontal"
      label="Swap workouts"
      onPress={() => setPair({ first: pair.second, second: pair.first })}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Compare" action={swapButton} />}>
      <ScrollContent>
        <QueryContent query={comparison} skeletonHeights={[84, 280, 200]}>
          {() =>
            pair ? (
              <>
                <View className="flex-row gap-3">
                  {SIDES.map((side) => (
                    <WorkoutSelector
                      key={side}
                      side={side}
                      workout={pair[side]}
                      alternatives={alternatives}
                      onChange={(workout) => setPair({ ...pair, [side]: workout })}
                    />
                  ))}
                </View>
                <ComparisonChart key={pair.first.id + pair.second.id} {...pair} />
                <StatComparison statNames={HEADLINE_STATS} {...pair} />
                <ZoneComparison {...pair} />
                <StatComparison title="Details" statNames={DETAIL_STATS} {...pair} />
              </>
            ) : (
              <EmptyState
                icon="git-compare-outline"
                title="Nothing to compare yet"
                message="Once you have a second workout of this type, you can see the two side by side."
                action={{ label: 'Log a workout', onPress: () => navigation.replace('ManualLog') }}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
