import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCAN_PERMISSION = {
  'android:name': 'android.permission.BLUETOOTH_SCAN',
  'android:usesPermissionFlags': 'neverForLocation',
};

/**
 * Lets Android 12 and newer scan without the location permission. The `neverForLocation` option of
 * react-native-ble-plx would also add location permissions with `maxSdkVersion`, which conflict
 * with those of expo-location.
 */
const withBluetoothScanPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: SCAN_PERMISSION }];
    return manifestConfig;
  });

export default withBluetoothScanPermission;
