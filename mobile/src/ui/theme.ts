import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  background: '#F7F4ED',
  card: '#FFFFFF',
  text: '#1F2A24',
  muted: '#58645C',
  accent: '#2F6B4F',
  onAccent: '#FFFFFF',
  accentSoft: '#E2ECE1',
  ready: '#8A5A12',
  readySoft: '#F7EBD3',
  destructive: '#A23B32',
  destructiveSoft: '#F6E3DF',
  ink: '#000000',
  onInk: '#FFFFFF',
  /** Dividers and the empty part of a bar. */
  line: '#E4E0D5',
  /** The edge of something to type in, at 3:1 against both surfaces. */
  outline: '#858E86',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#121814',
  card: '#1C2520',
  text: '#ECF0EA',
  muted: '#A5B2A8',
  accent: '#86C9A3',
  onAccent: '#10201A',
  accentSoft: '#24382D',
  ready: '#E3B566',
  readySoft: '#372F1C',
  destructive: '#F0968C',
  destructiveSoft: '#3A2422',
  ink: '#FFFFFF',
  onInk: '#000000',
  line: '#2F3B34',
  outline: '#68776D',
};

export const palettes = { light, dark };

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { field: 14, card: 20, pill: 28 };

/** The margin at each side of a screen. */
export const GUTTER = 20;
/** The smallest thing that a thumb can hit. */
export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 52;
export const PRESSED_OPACITY = 0.6;
export const SERIF = 'Literata_500Medium';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Makes a hook that gives a style sheet in the current colours. Both sheets are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };

  return function useStyles() {
    return sheets[useScheme()];
  };
}
