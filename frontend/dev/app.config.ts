// Expo transpiles only this file; the hook lets it import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config';

// The development client is built from the release config, so its assets and plugins are not repeated here.
const { name, slug, scheme, version, orientation, userInterfaceStyle, extra, ios, android } = releaseConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  web: { output: 'single', favicon: '../assets/icon.png' },
};

export default config;
