import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_COLORS, LIGHT_COLORS } from './constants/theme';

const APPLICATION_ID = 'app.exerta';

const LOCATION_REASON =
  'Exerta uses your location during outdoor workouts to record your route, distance and pace, also while the screen is locked.';
const MOTION_REASON = 'Exerta uses motion data during workouts to record your steps and climb.';

// The App Store requires a text for every API that a bundled library links, even an unused one.
const MICROPHONE_REASON = 'Exerta only plays spoken prompts. It never records audio.';
const CAMERA_REASON = 'Exerta only uses photos that you choose. It never opens the camera.';

const config: ExpoConfig = {
  name: 'Exerta',
  slug: 'exerta',
  scheme: 'exerta',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // For prompts. expo-audio's own option would also declare an unused media service on Android.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    // Backups would include the sign-in token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_COLORS.background,
    },
    // Without Firebase's file, the app builds and runs but receives no push on Android.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // expo-task-manager delivers each location as a persisted job, which needs this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Exerta uses the photos that you choose in your posts.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: LOCATION_REASON,
        motionUsagePermission: MOTION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: LIGHT_COLORS.primaryText,
        defaultChannel: 'default',
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_REASON }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: DARK_COLORS.background },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        bluetoothAlwaysPermission:
          'Exerta uses Bluetooth to read your heart rate from your monitor or watch.',
      },
    ],
    './plugins/withBluetoothScanPermission.ts',
    './plugins/withStorageSize.ts',
    './plugins/withWorkoutService.ts',
  ],
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    termsUrl: process.env.TERMS_URL,
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
  },
};

export default config;
