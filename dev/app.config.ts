import 'tsx/cjs';

import appConfig from '@exerta/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } = appConfig;

const config: ExpoConfig & { hostUri: string } = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  // The app derives the API's address from this. For a phone, Expo replaces it with the LAN address.
  hostUri: 'localhost',
  platforms: ['ios', 'android', 'web'],
};

export default config;
