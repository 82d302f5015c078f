// Middle tones only, so that one drawing holds on both the light and the dark surfaces.
export const palette = {
  glow: '#86C9A3',

  forest: '#2B6248',
  pine: '#3A7C58',
  fern: '#4D9465',
  leaf: '#68AB72',
  spring: '#8FC483',
  bud: '#BADB9F',

  bark: '#8E6647',
  barkShade: '#755037',

  nut: '#DDA357',
  nutShade: '#C78842',
  nutShine: '#F1CB8B',
  capScale: '#B08560',

  soil: '#A98260',
  soilShade: '#866246',
  pebble: '#D2B897',
  moss: '#9DBE7E',
  mossShade: '#7DA86C',
};

/** The three greens in which leaves come. The light falls from the upper left. */
export const TONES = {
  dark: { shaded: palette.pine, lit: palette.fern, bright: palette.leaf },
  middle: { shaded: palette.fern, lit: palette.leaf, bright: palette.spring },
  light: { shaded: palette.leaf, lit: palette.spring, bright: palette.bud },
};

export type Tone = keyof typeof TONES;
