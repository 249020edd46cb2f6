import { pushDataSchema } from '@exerta/domain/schemas/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, PushListener } from '../notifier';
import { getPermissionAccess } from './recording/permissions';

/** The `defaultChannel` of the expo-notifications plugin. */
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceNotifier: Notifier = {
  async getPermission() {
    return getPermissionAccess(await Notifications.getPermissionsAsync());
  },

  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Weekly reports and nudges',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const isGranted =
      (await Notifications.getPermissionsAsync()).granted ||
      (await Notifications.requestPermissionsAsync()).granted;
    return isGranted ? getPushToken() : null;
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      forwardPushData(notification, listener),
    );
    return () => subscription.remove();
  },

  onTap(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The next subscription would otherwise handle the same tap again.
      Notifications.clearLastNotificationResponse();
      forwardPushData(notification, listener);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};

async function getPushToken(): Promise<string | null> {
  try {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${data}`;
  } catch (error) {
    // Android rejects in a build without `googleServicesFile` and on a phone without Play services.
    console.warn('The push token is unavailable', error);
    return null;
  }
}

/** Ignores local notifications, and push kinds that this version of the app does not know. */
function forwardPushData({ request }: Notifications.Notification, listener: PushListener): void {
  const { data } = pushDataSchema.safeParse(request.content.data);
  if (data) listener(data);
}
