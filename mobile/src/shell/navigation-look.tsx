import { DefaultTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { SERIF, useColors, useScheme } from '../ui/theme';
import { HelpButton } from './header-buttons';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: SERIF, fontSize: 18, fontWeight: 'normal' },
  headerRight: () => <HelpButton />,
};

export function useNavigationTheme(): Theme {
  const scheme = useScheme();
  const colors = useColors();

  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.background,
        notification: colors.ready,
      },
    }),
    [scheme, colors],
  );
}
