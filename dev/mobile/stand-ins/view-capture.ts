import type { ViewCapture } from '@predictions/mobile/src/device/view-capture';
import type { View } from 'react-native';

export interface StandInViewCapture extends ViewCapture {
  captured: (View | null)[];
}

export function createStandInViewCapture(): StandInViewCapture {
  const captured: (View | null)[] = [];

  return {
    captured,
    toPng(view) {
      captured.push(view.current);
      return Promise.resolve(`file:///captured-${captured.length}.png`);
    },
  };
}
