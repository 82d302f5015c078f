import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCapture {
  /** Draws a view as a PNG, and gives the uri of that temporary file. */
  toPng(view: RefObject<View | null>): Promise<string>;
}

export const viewCapture: ViewCapture = {
  async toPng(view) {
    const file = await captureRef(view, { format: 'png', result: 'tmpfile' });

    // iOS answers with a bare path.
    return Platform.OS === 'ios' ? `file://${file}` : file;
  },
};
