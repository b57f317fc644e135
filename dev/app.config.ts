import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config';

const { name, slug, scheme, version, userInterfaceStyle } = releaseConfig;

/** Only Metro reads this. The native development build comes from the release configuration. */
export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/logo.png' },
  extra: { router: { sitemap: false } },
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
} satisfies ExpoConfig;
