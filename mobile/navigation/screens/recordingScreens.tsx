import { LiveWorkoutScreen } from '@/pages/recording/live/LiveWorkoutScreen';
import { PairMonitorScreen } from '@/pages/recording/monitor/PairMonitorScreen';
import { StartWorkoutScreen } from '@/pages/recording/start/StartWorkoutScreen';

import { Stack } from '../stack';

export type RecordingParamList = {
  StartWorkout: { planId: string; stepId: string } | undefined;
  PairMonitor: undefined;
  LiveWorkout: undefined;
};

export const RECORDING_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="StartWorkout" component={StartWorkoutScreen} />
    <Stack.Screen name="PairMonitor" component={PairMonitorScreen} />
    <Stack.Screen
      name="LiveWorkout"
      component={LiveWorkoutScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </Stack.Group>
);
