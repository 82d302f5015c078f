import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type ColorName, SERIF, useColors } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: SERIF, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: SERIF, fontSize: 24, lineHeight: 32, letterSpacing: -0.2 },
  heading: { fontFamily: SERIF, fontSize: 19, lineHeight: 26 },
  figure: { fontFamily: SERIF, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  /** A sentence that matters but heads nothing: a worry, a finding. */
  statement: { fontFamily: SERIF, fontSize: 19, lineHeight: 27 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
});

type Variant = keyof typeof variants;

const HEADINGS: Variant[] = ['display', 'title', 'heading'];
const LARGE: Variant[] = ['display', 'title', 'figure'];
// As in the systems' own type scales, large text grows less, so that a word still fits its line.
const MAX_LARGE_SCALE = 1.5;

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();

  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={LARGE.includes(variant) ? MAX_LARGE_SCALE : undefined}
      style={[
        styles.text,
        variants[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without this, text in a row runs past the edge instead of wrapping.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
