// This is Android's. On iOS, Metro takes create-widgets.ios.tsx.
import { EMPTY_WIDGET_SNAPSHOT, widgetFace, widgetSnapshotSchema } from '@predictions/core';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { createMMKV } from 'react-native-mmkv';

import { parseJson } from '../../data/parse-json';
import { palettes } from '../../ui/theme';
import type { Clock } from '../clock';
import { AndroidLayout } from './android-layout';
import { ANDROID_WIDGETS, type Widgets } from './widgets';

const SNAPSHOT_KEY = 'snapshot';

/** Call it as the bundle loads. Android starts the bundle with no screen to have a widget redrawn. */
export function createWidgets(clock: Clock): Widgets {
  const file = createMMKV({ id: 'widgets' });

  function draw({ widgetName }: WidgetInfo): WidgetRepresentation {
    const stored = widgetSnapshotSchema.safeParse(parseJson(file.getString(SNAPSHOT_KEY) ?? ''));
    const face = widgetFace(stored.data ?? EMPTY_WIDGET_SNAPSHOT, clock.now(), clock.timeZone());
    const isMedium = widgetName === ANDROID_WIDGETS.medium;

    return {
      light: <AndroidLayout face={face} colors={palettes.light} isMedium={isMedium} />,
      dark: <AndroidLayout face={face} colors={palettes.dark} isMedium={isMedium} />,
    };
  }

  registerWidgetTaskHandler(({ widgetInfo, renderWidget }) => {
    renderWidget(draw(widgetInfo));
    return Promise.resolve();
  });

  return {
    async show(snapshot) {
      // MMKV appends, so earlier snapshots would otherwise stay in the file after a sign-out.
      file.clearAll();
      file.set(SNAPSHOT_KEY, JSON.stringify(snapshot));

      for (const widgetName of Object.values(ANDROID_WIDGETS)) {
        await requestWidgetUpdate({ widgetName, renderWidget: draw });
      }
    },
  };
}
