import { Linking, Platform } from 'react-native';

import type { SystemSettingsPage } from '../../recordingServices';

const ANDROID_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS lets an app open only its own page. */
export function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  return Platform.OS === 'android' && page !== 'app'
    ? Linking.sendIntent(ANDROID_INTENTS[page])
    : Linking.openSettings();
}
