import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { usePushTokenSync } from '@/hooks/usePush';
import { useIsRecording } from '@/hooks/useRecorder';

/**
 * Connects pushes to the signed-in app. It must render after the navigator, whose effects then run
 * first, so that navigation is ready for a tap that launched the app.
 */
export function PushNotifications(): ReactNode {
  const navigation = useNavigation();
  const { services, queryClient } = useAccount();
  const isRecording = useIsRecording();
  usePushTokenSync();

  useEffect(
    () => services.notifier.onReceive(() => void queryClient.invalidateQueries()),
    [queryClient, services],
  );

  useEffect(
    () =>
      services.notifier.onTap((data) => {
        if (data.kind === 'insight') {
          navigation.navigate('InsightReport', { weekStart: data.weekStart });
        } else {
          navigation.navigate(isRecording ? 'LiveWorkout' : 'StartWorkout', undefined, {
            pop: true,
          });
        }
      }),
    [isRecording, navigation, services],
  );

  return null;
}
