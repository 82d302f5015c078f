import { MINUTE, NOTIFICATION_CHANNEL } from '@predictions/core';
import type { ExpoConfig } from 'expo/config';
import type { Widget } from 'react-native-android-widget';

import { ANDROID_WIDGETS, IOS_WIDGET } from '../src/device/widgets/widgets';

const DESCRIPTION = 'Your reality gap and what is pending. Never your words.';

const ANDROID_SMALL: Widget = {
  name: ANDROID_WIDGETS.small,
  label: 'At a glance',
  description: DESCRIPTION,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // As often as Android allows. This is what turns a passed deadline ready.
  updatePeriodMillis: 30 * MINUTE,
};

const ANDROID_MEDIUM: Widget = {
  ...ANDROID_SMALL,
  name: ANDROID_WIDGETS.medium,
  label: 'Next to check',
  minWidth: '250dp',
  targetCellWidth: 4,
};

interface App {
  appId: string;
  assets: string;
  accent: string;
}

/** Notifications, and each platform's widgets. */
export function reminderPlugins({
  appId,
  assets,
  accent,
}: App): NonNullable<ExpoConfig['plugins']> {
  return [
    [
      'expo-notifications',
      {
        icon: `${assets}/notification-icon.png`,
        color: accent,
        defaultChannel: NOTIFICATION_CHANNEL,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [
          {
            name: IOS_WIDGET,
            displayName: 'At a glance',
            description: DESCRIPTION,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [ANDROID_SMALL, ANDROID_MEDIUM],
        fonts: [require.resolve('@expo-google-fonts/literata/500Medium/Literata_500Medium.ttf')],
      },
    ],
  ];
}
