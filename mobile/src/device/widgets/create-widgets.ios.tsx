import { widgetTimeline } from '@predictions/core';
import { createWidget } from 'expo-widgets';

import { palettes } from '../../ui/theme';
import type { Clock } from '../clock';
import { IosLayout } from './ios-layout';
import { IOS_WIDGET, NEW_WORRY_URL, type Widgets } from './widgets';

/** The timeline goes in the app group's storage, and WidgetKit steps through it by itself. */
export function createWidgets(clock: Clock): Widgets {
  const widget = createWidget(IOS_WIDGET, IosLayout);

  return {
    show(snapshot) {
      const timeline = widgetTimeline(snapshot, clock.now(), clock.timeZone());

      widget.updateTimeline(
        timeline.map(({ from, face }) => ({
          date: new Date(from),
          props: { content: { face, ...palettes, newWorryUrl: NEW_WORRY_URL } },
        })),
      );
      return Promise.resolve();
    },
  };
}
