import 'tsx/cjs';

import appConfig from '@exerta/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } = appConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
};

export default config;
