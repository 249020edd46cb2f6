import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useLiveWorkout } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/stack';
import { expectsHeartRate } from '@/recording/liveWorkout';

import { EffortGauge } from './EffortGauge';
import { FiguresCard } from './FiguresCard';
import { LiveControls } from './LiveControls';
import { LiveHeader } from './LiveHeader';
import { LiveNotices } from './LiveNotices';
import { TargetCard } from './TargetCard';
import { TimerGauge } from './TimerGauge';
import { useIsCompact } from './useIsCompact';
import { FinishPrompts } from '../finish/FinishPrompts';
import { useFinishFlow } from '../finish/useFinishFlow';

/** Leaving this screen only minimizes the workout, because the recorder does not depend on it. */
export function LiveWorkoutScreen({ navigation }: ScreenProps<'LiveWorkout'>): ReactNode {
  const { backgroundExecution } = useServices().recording;
  const workout = useLiveWorkout();
  const isCompact = useIsCompact();
  const finishFlow = useFinishFlow(openReview, returnToTabs);
  useEffect(() => backgroundExecution.keepScreenAwake(), [backgroundExecution]);

  function openReview(workoutId: string): void {
    // If the user left during the save, `replace` would remove the tabs instead of this screen.
    if (navigation.isFocused()) navigation.replace('WorkoutReview', { workoutId });
    else navigation.navigate('WorkoutReview', { workoutId });
  }

  function returnToTabs(): void {
    navigation.popToTop();
  }

  if (!workout) return null;
  // On a small screen the "Sensor lost" notice displaces the target, unless its step needs a tap.
  const { monitorStatus, step } = workout.figures;
  const isTargetLast = isCompact && monitorStatus === 'lost' && step?.durationSec !== null;
  return (
    <Screen
      hasSyncBanner={false}
      header={<LiveHeader workout={workout} onMinimize={returnToTabs} />}
      footer={
        <LiveControls
          figures={workout.figures}
          isSaving={finishFlow.isSaving}
          onFinish={finishFlow.requestFinish}
        />
      }>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View className={`grow px-5 ${isCompact ? 'gap-2' : 'gap-3 pb-2'}`}>
          {expectsHeartRate(workout) ? (
            <EffortGauge figures={workout.figures} />
          ) : (
            <TimerGauge workout={workout} />
          )}
          <LiveNotices workout={workout} />
          {!isTargetLast && <TargetCard workout={workout} />}
          <FiguresCard workout={workout} />
          {isTargetLast && <TargetCard workout={workout} />}
        </View>
      </ScrollView>
      <FinishPrompts flow={finishFlow} />
    </Screen>
  );
}
