import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE = {
  'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
  'android:foregroundServiceType': 'health',
};

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_HEALTH',
  // A `health` service needs one sensor permission, and only this one is granted without a prompt.
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
  'android.permission.WAKE_LOCK',
];

/** Gives the service of react-native-background-actions the type without which Android 14 crashes. */
const withWorkoutService: ConfigPlugin = (config) =>
  withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    (manifestConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        manifestConfig.modResults,
      );
      const otherServices = (application.service ?? []).filter(
        (service) => service.$['android:name'] !== SERVICE['android:name'],
      );
      application.service = [...otherServices, { $: SERVICE }];
      return manifestConfig;
    },
  );

export default withWorkoutService;
