import type { WidgetSnapshot } from '@predictions/core';
import type { Widgets } from '@predictions/mobile/src/device/widgets/widgets';

export interface StandInWidgets extends Widgets {
  /** Null until the app has given them one. */
  snapshot(): WidgetSnapshot | null;
}

export function createStandInWidgets(): StandInWidgets {
  let latest: WidgetSnapshot | null = null;

  return {
    snapshot: () => latest,
    show(snapshot) {
      latest = snapshot;
      return Promise.resolve();
    },
  };
}
