import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { expo } from './expo';

// Prebuild edits the project that it runs in, so it gets a copy.
const PROJECT = 'dist/prebuild';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const APP_ENTITLEMENTS = 'ios/Predictions/Predictions.entitlements';
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget';
const XCODE_PROJECT = 'ios/Predictions.xcodeproj/project.pbxproj';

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
  [
    "Sentry's own freeze reports switched off",
    ANDROID_MANIFEST,
    '"io.sentry.anr.enable" android:value="false"',
  ],
  [
    "an accent for Android's dialogs",
    `${ANDROID_RESOURCES}/values/styles.xml`,
    '"colorAccent">@color/colorPrimary<',
  ],
  [
    'a lighter accent for the dark',
    `${ANDROID_RESOURCES}/values-night/colors.xml`,
    '"colorPrimary">#86C9A3<',
  ],
])('the native projects have %s', (_, file, text) => {
  expect(read(file)).toContain(text);
});

test.each(['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE'])(
  'Android does not ask for %s',
  (permission) => {
    expect(read(ANDROID_MANIFEST)).toMatch(new RegExp(`${permission}"[^>]*tools:node="remove"`));
  },
);

test.each([
  ['is a target', XCODE_PROJECT, 'com.apple.product-type.app-extension'],
  ["has an id under the app's", XCODE_PROJECT, 'com.example.predictions.widgets'],
  ['is a widget', `${WIDGET_TARGET}/Info.plist`, 'com.apple.widgetkit-extension'],
  [
    'comes in two sizes',
    `${WIDGET_TARGET}/PredictionsWidget.swift`,
    '[.systemSmall, .systemMedium]',
  ],
])("iOS's extension %s", (_, file, text) => {
  expect(read(file)).toContain(text);
});

test.each([APP_ENTITLEMENTS, `${WIDGET_TARGET}/ExpoWidgetsTarget.entitlements`])(
  '%s has the app group',
  (file) => {
    expect(read(file)).toMatch(
      /application-groups<\/key>\s*<array>\s*<string>group\.com\.example\.predictions</,
    );
  },
);

describe.each(['SmallWidget', 'MediumWidget'])("Android's %s", (name) => {
  test('has a receiver', () => {
    expect(read(ANDROID_MANIFEST)).toContain(`<receiver android:name=".widget.${name}"`);
  });

  test('is redrawn every half hour', () => {
    const provider = `${ANDROID_RESOURCES}/xml/widgetprovider_${name.toLowerCase()}.xml`;

    expect(read(provider)).toContain('android:updatePeriodMillis="1800000"');
  });
});

test("Android's widgets have the app's serif", () => {
  expect(readdirSync(`${PROJECT}/android/app/src/main/assets/fonts`)).toContain(
    'Literata_500Medium.ttf',
  );
});
