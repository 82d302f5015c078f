// Lets Expo load the TypeScript files below.
import 'tsx/cjs';

import { appConfig } from './config/app-config';
import { readReleaseSettings } from './config/release-settings';

export default appConfig(readReleaseSettings(process.env), './assets');
