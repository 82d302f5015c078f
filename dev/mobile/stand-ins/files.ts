import type { Files, PickedText, SharedFile } from '@predictions/mobile/src/device/files';

type Shared = SharedFile & { text?: string; uri?: string };

export interface StandInFiles extends Files {
  shared: Shared[];
  /** The text of the file that is picked from now on. With null, picking is cancelled. */
  choose(text: string | null): void;
}

export function createStandInFiles(): StandInFiles {
  const shared: Shared[] = [];
  let chosen: string | null = null;

  function share(file: Shared): Promise<void> {
    shared.push(file);
    return Promise.resolve();
  }

  function pick(maxBytes: number): PickedText {
    if (chosen === null) return { status: 'cancelled' };
    if (new TextEncoder().encode(chosen).length > maxBytes) return { status: 'tooLarge' };

    return { status: 'picked', text: chosen };
  }

  return {
    shared,
    choose(text) {
      chosen = text;
    },
    shareText: share,
    shareTemporaryFile: share,
    pickText: (maxBytes) => Promise.resolve(pick(maxBytes)),
  };
}
