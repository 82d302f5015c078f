import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { EMPTY_WIDGET_SNAPSHOT, widgetFace } from '@predictions/core';
import { NOW, TOMORROW, ZONE } from '@predictions/core/test/support/worries';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { AndroidLayout } from '../../src/device/widgets/android-layout';
import { IosLayout } from '../../src/device/widgets/ios-layout';
import { NEW_WORRY_URL } from '../../src/device/widgets/widgets';
import { palettes } from '../../src/ui/theme';

const SNAPSHOT = {
  score: { gap: 42, resolved: 10 },
  pending: 2,
  deadlines: [
    { at: NOW, category: 'work' },
    { at: TOMORROW, category: 'health' },
  ],
};
const SUMMARY = ['Reality gap', '+42', 'points, from 10 resolved', '2 pending'];

/** As the extension does: the layout's text, with nothing in scope but Expo UI and JSX. */
function runIosLayout(props, environment) {
  const jsx = (_type, { children, ...rest }) =>
    typeof children === 'string' ? { text: children, ...rest } : { children, ...rest };
  const runtime = { _jsx: jsx, _jsxs: jsx, _jsxDEV: jsx, _jsxFileName: '' };
  const scope = { ...views, ...modifiers, ...runtime };
  const layout = new Function('scope', `with (scope) return ${IosLayout}`)(scope);

  return JSON.stringify(layout(props, environment));
}

function drawOnIos({ snapshot = SNAPSHOT, isMedium = false, colorScheme = 'light' }) {
  const face = widgetFace(snapshot, NOW, ZONE);

  return runIosLayout(
    { content: { face, ...palettes, newWorryUrl: NEW_WORRY_URL } },
    { colorScheme, widgetFamily: isMedium ? 'systemMedium' : 'systemSmall' },
  );
}

function drawOnAndroid({ snapshot = SNAPSHOT, isMedium = false, colorScheme = 'light' }) {
  const face = widgetFace(snapshot, NOW, ZONE);

  return JSON.stringify(
    buildWidgetTree(
      <AndroidLayout face={face} colors={palettes[colorScheme]} isMedium={isMedium} />,
    ),
  );
}

const textsIn = (tree) => tree.match(/(?<="text":")[^"]+/g);

describe.each([
  ['iOS', drawOnIos],
  ['Android', drawOnAndroid],
])("%s's widget", (_, draw) => {
  test('when small, gives the summary', () => {
    expect(textsIn(draw({}))).toEqual([...SUMMARY, 'Ready to check']);
  });

  test('when medium, adds the deadlines', () => {
    const deadlines = ['Ready to check', 'Work', expect.stringContaining('11'), 'Health'];

    expect(textsIn(draw({ isMedium: true }))).toEqual([...SUMMARY, ...deadlines, '+ Worry']);
  });

  test('when medium, links to New Worry', () => {
    expect(draw({ isMedium: true })).toContain(NEW_WORRY_URL);
  });

  test('has an empty state', () => {
    expect(textsIn(draw({ snapshot: EMPTY_WIDGET_SNAPSHOT }))).toContain('Nothing pending');
  });

  test('follows dark mode', () => {
    expect(draw({ colorScheme: 'dark' }).toUpperCase()).toContain(
      palettes.dark.background.slice(1),
    );
  });
});

test("iOS's placeholder is drawn with no props", () => {
  expect(textsIn(runIosLayout({}, { widgetFamily: 'systemSmall' }))).toEqual(['Predictions']);
});
