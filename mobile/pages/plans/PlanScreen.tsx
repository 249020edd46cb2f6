import { formatPlanSummary } from '@exerta/domain/plan';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlanStepRow } from '@/components/PlanStepRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { usePlan } from '@/hooks/usePlans';
import type { ScreenProps } from '@/navigation/stack';

import { PlanChart } from './PlanChart';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>): ReactNode {
  const { planId } = route.params;
  const planQuery = usePlan(planId);
  const firstStep = planQuery.data?.steps[0];

  function startFromStep(stepId: string): void {
    navigation.navigate('StartWorkout', { planId, stepId });
  }

  return (
    <Screen
      header={<ScreenHeader title="Plan" />}
      footer={
        firstStep && (
          <Button icon="play" label="Start plan" onPress={() => startFromStep(firstStep.id)} />
        )
      }>
      <ScrollContent onRefresh={planQuery.refetch}>
        <QueryContent query={planQuery} skeletonHeights={[210, 320]}>
          {({ title, steps }) => (
            <>
              <Card>
                <View>
                  <Text role="heading" variant="figure">
                    {title}
                  </Text>
                  <Text color="muted">{formatPlanSummary(steps)}</Text>
                </View>
                <PlanChart steps={steps} height={112} />
              </Card>
              <View>
                <SectionHeader title="Steps" />
                <Text variant="label" color="muted">
                  Tap a step to start your workout there.
                </Text>
              </View>
              <Card>
                <View className="gap-5">
                  {steps.map((step) => (
                    <PlanStepRow key={step.id} step={step} onPress={() => startFromStep(step.id)} />
                  ))}
                </View>
              </Card>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
