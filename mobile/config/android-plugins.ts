import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Manifest, Styles } = AndroidConfig;

/** Android tints dialogs, date pickers and text cursors with its theme's accent, teal by default. */
export const withPrimaryAsAccent: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));

export const withDarkPrimary: ConfigPlugin<string> = (config, value) =>
  withAndroidColorsNight(config, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name: 'colorPrimary', value }),
  }));

/**
 * From Android 11, Sentry reports a frozen app by itself, past the app's filter and with an id for
 * the phone. None of its JavaScript options turns that off.
 */
export const withoutSentryFreezeReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    Manifest.addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');

    return mod;
  });
