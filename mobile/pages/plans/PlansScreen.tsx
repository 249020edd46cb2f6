import { formatPlanSummary } from '@exerta/domain/plan';
import type { Plan } from '@exerta/domain/schemas/plan';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Pressable } from '@/components/ui/Pressable';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { usePlans } from '@/hooks/usePlans';

import { NoPlansGuide } from './NoPlansGuide';
import { PlanChart } from './PlanChart';

export function PlansScreen(): ReactNode {
  const list = usePlans();
  return (
    <Screen header={<ScreenHeader title="Plans" />}>
      <PagedList
        list={list}
        keyExtractor={(plan) => plan.id}
        renderItem={({ item }) => <PlanCard plan={item} />}
        skeletonHeight={160}
        emptyState={<NoPlansGuide />}
      />
    </Screen>
  );
}

function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const navigation = useNavigation();
  const summary = formatPlanSummary(plan.steps);
  return (
    <Pressable
      aria-label={`${plan.title}, ${summary}`}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}>
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading">{plan.title}</Text>
            <Text variant="label" color="muted">
              {summary}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <PlanChart steps={plan.steps} height={72} />
      </Card>
    </Pressable>
  );
}
