import type { WidgetSnapshot } from '@predictions/core';

export interface Widgets {
  /** Keeps the snapshot where the home screen's widgets can read it, and redraws them. */
  show(snapshot: WidgetSnapshot): Promise<void>;
}

/** The names by which the config plugins and the code know each widget. */
export const IOS_WIDGET = 'PredictionsWidget';
export const ANDROID_WIDGETS = { small: 'SmallWidget', medium: 'MediumWidget' };

export const NEW_WORRY_URL = 'predictions:///worries/new';
