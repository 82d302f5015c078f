import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { describe, expect, test } from 'vitest';

const AUTOLINKING = createRequire(import.meta.url).resolve('expo/bin/autolinking');

describe.each(['mobile', 'dev/mobile'])('a build of %s', (project) => {
  function linkedModules(platform) {
    const args = [AUTOLINKING, 'resolve', '--platform', platform, '--json'];
    const output = execFileSync(process.execPath, args, { cwd: project, encoding: 'utf8' });

    return JSON.parse(output).modules.map(({ packageName }) => packageName);
  }

  test('links expo-widgets on iOS', () => {
    expect(linkedModules('apple')).toContain('expo-widgets');
  });

  // It brings an older WorkManager than react-native-android-widget does. With both, Gradle stops
  // at duplicate classes: https://github.com/expo/expo/issues/49890
  test('leaves expo-widgets out on Android', () => {
    expect(linkedModules('android')).not.toContain('expo-widgets');
  });
});
