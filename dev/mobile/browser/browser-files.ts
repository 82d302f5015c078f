import type { Files } from '@predictions/mobile/src/device/files';

import { NO_FILE } from './browser-printer';

/** Downloads what a phone would share, and picks with a file input. */
export const browserFiles: Files = {
  shareText: ({ name, mimeType, text }) =>
    download(name, URL.createObjectURL(new Blob([text], { type: mimeType }))),
  shareTemporaryFile: ({ name, uri }) =>
    uri === NO_FILE ? Promise.resolve() : download(name, uri),
  async pickText(maxBytes) {
    const file = await pickFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };

    return { status: 'picked', text: await file.text() };
  },
};

function download(name: string, href: string): Promise<void> {
  Object.assign(document.createElement('a'), { download: name, href }).click();
  return Promise.resolve();
}

function pickFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });

  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
