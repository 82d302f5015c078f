import type { WidgetFace, WidgetRow } from '@predictions/core';
import type { JSX } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import { type Colors, radius, SERIF, space, TOUCH_TARGET } from '../../ui/theme';
import { NEW_WORRY_URL } from './widgets';

// The library calls these as plain functions: they can use no hooks or fragments, nor return null.

interface Props {
  face: WidgetFace;
  colors: Colors;
  isMedium: boolean;
}

export function AndroidLayout(props: Props): JSX.Element {
  const { face, colors, isMedium } = props;

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spoken(face, isMedium)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: space.sm,
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: hex(colors.background),
      }}
    >
      <Summary {...props} />
      {isMedium && <Deadlines {...props} />}
    </FlexWidget>
  );
}

function Summary({ face, colors, isMedium }: Props): JSX.Element {
  return (
    <FlexWidget style={{ width: 0, flex: 2, height: 'match_parent' }}>
      <Line text={face.heading} color={colors.accent} strong />
      {face.figure !== '' && (
        <TextWidget
          text={face.figure}
          allowFontScaling={false}
          style={{ fontSize: 36, fontFamily: SERIF, color: hex(colors.text) }}
        />
      )}
      <FlexWidget style={{ height: 0, flex: 1 }}>
        <Line text={face.caption} color={colors.muted} maxLines={3} />
      </FlexWidget>
      {face.pending !== '' && <Line text={face.pending} color={colors.text} strong />}
      {face.ready !== '' && !isMedium && <Line text={face.ready} color={colors.ready} strong />}
    </FlexWidget>
  );
}

function Deadlines({ face, colors }: Props): JSX.Element {
  return (
    <FlexWidget style={{ width: 0, flex: 3, height: 'match_parent', alignItems: 'flex-end' }}>
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, flexGap: space.sm }}>
        {face.rows.map((row, index) => (
          <Deadline key={index} row={row} colors={colors} />
        ))}
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: NEW_WORRY_URL }}
        accessibilityLabel="New worry"
        style={{
          height: TOUCH_TARGET,
          justifyContent: 'center',
          paddingHorizontal: space.xl,
          borderRadius: TOUCH_TARGET / 2,
          backgroundColor: hex(colors.accentSoft),
        }}
      >
        <Line text="+ Worry" color={colors.accent} strong />
      </FlexWidget>
    </FlexWidget>
  );
}

function Deadline({ row, colors }: { row: WidgetRow; colors: Colors }): JSX.Element {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: space.sm,
      }}
    >
      <Line text={row.when} color={row.isReady ? colors.ready : colors.text} strong={row.isReady} />
      <FlexWidget style={{ width: 0, flex: 1, alignItems: 'flex-end' }}>
        <Line text={row.category} color={colors.muted} fontSize={11} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface LineProps {
  text: string;
  color: string;
  strong?: boolean;
  fontSize?: number;
  maxLines?: number;
}

function Line({ text, color, strong, fontSize = 13, maxLines = 1 }: LineProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ fontSize, fontWeight: strong ? '600' : 'normal', color: hex(color) }}
    />
  );
}

/** The widget is drawn as one picture, so a screen reader hears only this. */
function spoken(face: WidgetFace, isMedium: boolean): string {
  const { heading, figure, caption, pending, ready, rows } = face;
  const deadlines = isMedium ? rows.flatMap(({ when, category }) => [when, category]) : [ready];

  return [heading, figure, caption, pending, ...deadlines].filter(Boolean).join(', ');
}

/** The theme's colours are typed as any string, and the library asks for the "#". */
function hex(color: string): HexColor {
  return `#${color.slice(1)}`;
}
