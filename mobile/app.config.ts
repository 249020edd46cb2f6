import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_COLORS } from './constants/theme';

const APPLICATION_ID = 'app.exerta';

const config: ExpoConfig = {
  name: 'Exerta',
  slug: 'exerta',
  scheme: 'exerta',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Backups would include the sign-in token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_COLORS.background,
    },
  },
  plugins: [
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: DARK_COLORS.background },
    ],
  ],
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    termsUrl: process.env.TERMS_URL,
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
  },
};

export default config;
