import { cpSync, readFileSync, rmSync } from 'node:fs';

import { beforeAll, expect, test } from 'vitest';

import { expo } from './expo';

// Prebuild edits the project that it runs in, so it gets a copy.
const PROJECT = 'dist/prebuild';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const APP_ENTITLEMENTS = 'ios/Predictions/Predictions.entitlements';

const read = (path) => readFileSync(`${PROJECT}/${path}`, 'utf8');

beforeAll(async () => {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const part of ['app.config.ts', 'assets', 'config', 'package.json', 'src']) {
    cpSync(`mobile/${part}`, `${PROJECT}/${part}`, { recursive: true });
  }

  await expo(PROJECT, ['prebuild', '--no-install']);
});

test.each([
  ['Sign in with Apple', APP_ENTITLEMENTS, 'com.apple.developer.applesignin'],
  ['invite links on iOS', APP_ENTITLEMENTS, 'applinks:predictions.example.com'],
  ['a reason for Face ID', 'ios/Predictions/Info.plist', 'Face ID unlocks your journal.'],
  ['invite links on Android', ANDROID_MANIFEST, 'android:host="predictions.example.com"'],
  ['Android backups switched off', ANDROID_MANIFEST, 'android:allowBackup="false"'],
])('the native projects have %s', (_, file, text) => {
  expect(read(file)).toContain(text);
});

test.each(['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE'])(
  'Android does not ask for %s',
  (permission) => {
    expect(read(ANDROID_MANIFEST)).toMatch(new RegExp(`${permission}"[^>]*tools:node="remove"`));
  },
);
