// Lets Expo load the TypeScript files below.
import 'tsx/cjs';

import { appConfig } from '@predictions/mobile/config/app-config';
import { readReleaseSettings } from '@predictions/mobile/config/release-settings';
import type { ExpoConfig } from 'expo/config';

import { EXAMPLE_SETTINGS } from './example-settings';

const settings = readReleaseSettings({ ...EXAMPLE_SETTINGS, ...process.env });

const config: ExpoConfig = {
  ...appConfig(settings, '../../mobile/assets'),
  name: 'Predictions Dev',
  platforms: ['ios', 'android', 'web'],
};

export default config;
