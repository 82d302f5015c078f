import type { ShareSheet } from '@predictions/mobile/src/device/share-sheet';

export function createStandInShareSheet(): ShareSheet & { messages: string[] } {
  const messages: string[] = [];

  return {
    messages,
    open(message) {
      messages.push(message);
      return Promise.resolve();
    },
  };
}
