import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { LIGHT_COLORS } from '@/constants/theme';

import type { BackgroundExecution } from '../../backgroundExecution';

const WORKOUT_TAG = 'workout';

export const deviceBackgroundExecution: BackgroundExecution = {
  async startService() {
    if (Platform.OS !== 'android') return;
    // Android runs timers in the background only while a headless task is pending.
    await BackgroundService.start(() => new Promise(() => undefined), {
      taskName: WORKOUT_TAG,
      taskTitle: 'Workout in progress',
      taskDesc: 'Tap to return to Exerta.',
      // The expo-notifications plugin generates this resource.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: LIGHT_COLORS.primaryText,
      foregroundServiceType: ['health'],
    });
  },

  async stopService() {
    if (Platform.OS === 'android') await BackgroundService.stop();
  },

  keepScreenAwake() {
    // Both calls reject on Android while the app has no activity.
    activateKeepAwakeAsync(WORKOUT_TAG).catch(console.warn);
    return () => void deactivateKeepAwake(WORKOUT_TAG).catch(console.warn);
  },

  scheduleSensorLostNotification(delaySec) {
    if (Platform.OS !== 'ios') return () => undefined;
    const pendingId = Notifications.scheduleNotificationAsync({
      content: {
        title: 'Sensor lost',
        body: 'Check your heart rate monitor. Exerta reconnects as soon as it’s back.',
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delaySec,
      },
    });
    pendingId.catch(console.warn);
    return () => void pendingId.then(removeNotification).catch(console.warn);
  },
};

async function removeNotification(notificationId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(notificationId);
  await Notifications.dismissNotificationAsync(notificationId);
}
