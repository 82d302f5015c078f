import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetFace } from '@predictions/core';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { Colors } from '../../ui/theme';

export interface IosWidgetProps {
  /** Missing while iOS draws its placeholder. */
  content?: { face: WidgetFace; light: Colors; dark: Colors; newWorryUrl: string };
}

/**
 * Babel turns this function into text, which the widget extension runs by itself. So it can use
 * only its arguments and Expo UI's exports, under their own names.
 */
export function IosLayout(
  { content }: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';

  if (!content)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Predictions</Text>;

  const { face, newWorryUrl } = content;
  const colors = environment.colorScheme === 'dark' ? content.dark : content.light;
  const isMedium = environment.widgetFamily === 'systemMedium';
  // A tinted home screen paints every solid colour white, which would hide a label on its fill.
  const isTinted = environment.widgetRenderingMode === 'accented';
  const plain = font({ textStyle: 'footnote' });
  const strong = font({ textStyle: 'footnote', weight: 'semibold' });

  function line(text: string, type: typeof plain, color: string, lines = 1): JSX.Element[] {
    const modifiers = [type, foregroundStyle(color), lineLimit(lines), minimumScaleFactor(0.7)];

    return text === '' ? [] : [<Text modifiers={modifiers}>{text}</Text>];
  }

  const summary = (
    <VStack alignment="leading" spacing={0}>
      {line(face.heading, strong, colors.accent)}
      {line(face.figure, font({ size: 40, design: 'serif', weight: 'medium' }), colors.text)}
      {line(face.caption, plain, colors.muted, 3)}
      <Spacer minLength={0} />
      {line(face.pending, strong, colors.text)}
      {line(isMedium ? '' : face.ready, strong, colors.ready)}
    </VStack>
  );

  const deadlines = (
    <VStack
      alignment="trailing"
      spacing={6}
      modifiers={[frame({ width: face.rows.length > 0 ? 180 : 120 })]}
    >
      {face.rows.map((row) => (
        <HStack spacing={4}>
          {row.isReady ? line(row.when, strong, colors.ready) : line(row.when, plain, colors.text)}
          <Spacer minLength={0} />
          {line(row.category, font({ textStyle: 'caption2' }), colors.muted)}
        </HStack>
      ))}
      <Spacer minLength={0} />
      <Link destination={newWorryUrl} modifiers={[accessibilityLabel('New worry')]}>
        <HStack
          modifiers={[
            padding({ horizontal: 20 }),
            frame({ height: 44 }),
            background(isTinted ? '#FFFFFF33' : colors.accentSoft),
            cornerRadius(22),
          ]}
        >
          {line('+ Worry', strong, colors.accent)}
        </HStack>
      </Link>
    </VStack>
  );

  return (
    <HStack
      spacing={0}
      modifiers={[
        // iOS adds margins of its own from version 17.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        dynamicTypeSize({ max: 'xLarge' }),
        privacySensitive(),
        containerBackground(colors.background, 'widget'),
      ]}
    >
      {summary}
      <Spacer minLength={isMedium ? 8 : 0} />
      {isMedium ? deadlines : []}
    </HStack>
  );
}
