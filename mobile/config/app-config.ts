import { INVITE_PATH } from '@predictions/core';
import type { ExpoConfig } from 'expo/config';

import type { Config } from '../src/device/config';
import {
  withDarkPrimary,
  withoutSentryFreezeReports,
  withPrimaryAsAccent,
} from './android-plugins';
import type { ReleaseSettings } from './release-settings';
import { reminderPlugins } from './reminder-plugins';

const ACCENT = '#2F6B4F';
const DARK_ACCENT = '#86C9A3';
const LIGHT_BACKGROUND = '#F7F4ED';
const DARK_BACKGROUND = '#121814';

/** `assets` is the path to mobile/assets from the project that is being built. */
export function appConfig(settings: ReleaseSettings, assets: string): ExpoConfig {
  const tinted = withDarkPrimary(withPrimaryAsAccent(baseConfig(settings, assets)), DARK_ACCENT);

  return withoutSentryFreezeReports(tinted);
}

function baseConfig(settings: ReleaseSettings, assets: string): ExpoConfig {
  const runtimeConfig: Config = {
    serverUrl: settings.SERVER_URL,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    google: {
      webClientId: settings.GOOGLE_WEB_CLIENT_ID,
      iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    },
    sentryDsn: settings.SENTRY_DSN,
  };
  const inviteHost = new URL(settings.SERVER_URL).hostname;
  const googleUrlScheme = settings.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');

  return {
    // The name shows on the lock screen, so it says nothing of anxiety.
    name: 'Predictions',
    slug: 'predictions',
    scheme: 'predictions',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    primaryColor: ACCENT,
    ios: {
      bundleIdentifier: settings.APP_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      usesAppleSignIn: true,
      associatedDomains: [`applinks:${inviteHost}`],
    },
    android: {
      package: settings.APP_ID,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      // A restored journal would come without its key. A new phone gets it by syncing.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/monochrome-icon.png`,
        backgroundColor: ACCENT,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: inviteHost, pathPrefix: INVITE_PATH },
        },
      ],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-apple-authentication',
      'expo-iap',
      ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your journal.' }],
      'expo-localization',
      'expo-secure-store',
      ...reminderPlugins({ appId: settings.APP_ID, assets, accent: ACCENT }),
      // Uploads the source maps that turn a crash report's positions into names.
      ...(settings.SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
      ['react-native-nitro-google-signin', { iosUrlScheme: googleUrlScheme }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/splash.png`,
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
    ],
    extra: { ...runtimeConfig, eas: { projectId: settings.EAS_PROJECT_ID } },
  };
}
