import { MINUTE } from '@predictions/core';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// Android's share sheet can close while the receiving app is still reading the file.
const TIME_TO_READ = Platform.OS === 'android' ? 5 * MINUTE : 0;

export interface SharedFile {
  /** What the receiving app calls it, with its extension. */
  name: string;
  mimeType: string;
}

export type PickedText =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface Files {
  /** Offers the text as a file in the share sheet, and resolves when that closes. */
  shareText(file: SharedFile & { text: string }): Promise<void>;
  /** The same for a file that is already on disk. It is deleted afterwards. */
  shareTemporaryFile(file: SharedFile & { uri: string }): Promise<void>;
  /** Has the user choose a file. One that is too large is not read. */
  pickText(maxBytes: number): Promise<PickedText>;
}

export function createFiles(): Files {
  const outbox = new Directory(Paths.cache, 'outbox');
  // The app may have been killed with a share sheet open.
  discard(outbox);

  async function share(
    { name, mimeType }: SharedFile,
    fill: (file: File) => void | Promise<void>,
  ): Promise<void> {
    const folder = new Directory(outbox, randomUUID());
    folder.create({ intermediates: true });

    try {
      const file = new File(folder, name);
      await fill(file);
      await shareAsync(file.uri, { mimeType });
    } finally {
      setTimeout(() => discard(folder), TIME_TO_READ);
    }
  }

  return {
    shareText: (shared) => share(shared, (file) => file.write(shared.text)),
    shareTemporaryFile: (shared) => share(shared, (file) => new File(shared.uri).move(file)),
    pickText,
  };
}

async function pickText(maxBytes: number): Promise<PickedText> {
  // Any type may be chosen, since cloud drives and mail apps often mislabel a file.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const picked = assets?.[0];
  if (!picked) return { status: 'cancelled' };

  const file = new File(picked.uri);
  try {
    if (file.size > maxBytes) return { status: 'tooLarge' };

    return { status: 'picked', text: await file.text() };
  } finally {
    // iOS hands over a copy. Android hands over the user's own file.
    if (Platform.OS === 'ios') discard(file);
  }
}

function discard(item: File | Directory): void {
  if (item.exists) item.delete();
}
