import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import { EXAMPLE_SETTINGS } from '@predictions/dev-mobile/example-settings';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a project, as a publisher with these settings would. */
export function expo(project, args, settings = EXAMPLE_SETTINGS) {
  const { PATH, HOME } = process.env;

  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    env: { PATH, HOME, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}
