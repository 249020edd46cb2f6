import { ACTIVITIES } from '@exerta/domain/activity';
import type { PlanStep } from '@exerta/domain/schemas/plan';
import type { Zone } from '@exerta/domain/zones';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { ActivityTypePicker } from '@/components/ActivityTypePicker';
import { IndoorPicker } from '@/components/IndoorPicker';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePlans } from '@/hooks/usePlans';
import { useIsRecording } from '@/hooks/useRecorder';
import type { ScreenProps } from '@/navigation/stack';

import { MonitorSection } from './MonitorSection';
import { PlanPicker } from './PlanPicker';
import { PlanStartCard } from './PlanStartCard';
import { SensorsCard } from './SensorsCard';
import { TargetZoneCard } from './TargetZoneCard';
import { useActivityChoice, useStartWithPermissions } from './useWorkoutSetup';

interface PlanChoice {
  planId: string;
  /** Defaults to the plan's first step. */
  stepId?: string;
}

export function StartWorkoutScreen({ navigation, route }: ScreenProps<'StartWorkout'>): ReactNode {
  const { type, indoor, setType, setIndoor } = useActivityChoice();
  const [targetZone, setTargetZone] = useState<Zone | null>(null);
  const [planChoice, setPlanChoice] = useState<PlanChoice | undefined>(route.params);
  const plan = usePlans().data?.find(({ id }) => id === planChoice?.planId);
  const planSteps = getStepsFrom(plan?.steps ?? [], planChoice?.stepId);
  const { mutate: startWorkout, isPending } = useStartWithPermissions();
  const isRecording = useIsRecording();

  useFocusEffect(
    useCallback(() => {
      if (isRecording) navigation.replace('LiveWorkout');
    }, [isRecording, navigation]),
  );

  const isOpenedFromPlan = route.params !== undefined;
  const targetSection = (
    <>
      {plan ? (
        <PlanStartCard
          plan={plan}
          steps={planSteps}
          onChangeFirstStep={(stepId) => setPlanChoice({ planId: plan.id, stepId })}
          onRemove={() => setPlanChoice(undefined)}
        />
      ) : (
        <TargetZoneCard value={targetZone} onChange={setTargetZone} />
      )}
      <PlanPicker
        hasSelection={plan !== undefined}
        onSelect={(planId) => setPlanChoice({ planId })}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Start workout" />}
      hasSyncBanner={false}
      footer={
        <Button
          icon="play"
          label={`Start ${ACTIVITIES[type].noun}`}
          isLoading={isPending}
          onPress={() =>
            startWorkout({ type, indoor, planSteps, targetZone: plan ? null : targetZone })
          }
        />
      }>
      <ScrollContent>
        {isOpenedFromPlan && targetSection}
        <MonitorSection />
        <ActivityTypePicker value={type} onChange={setType} />
        <IndoorPicker value={indoor} onChange={setIndoor} />
        <SensorsCard indoor={indoor} isOnFoot={ACTIVITIES[type].isOnFoot} />
        {!isOpenedFromPlan && targetSection}
      </ScrollContent>
    </Screen>
  );
}

function getStepsFrom(steps: PlanStep[], stepId: string | undefined): PlanStep[] {
  const stepIndex = steps.findIndex(({ id }) => id === stepId);
  return stepIndex === -1 ? steps : steps.slice(stepIndex);
}
