import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type Browser, chromium } from 'playwright-core';

/** Starts the browser at CHROMIUM_PATH, or else the `chromium` on the PATH. */
export function launchChromium(): Promise<Browser> {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (executablePath === undefined)
    throw new Error('Install Chromium, or set CHROMIUM_PATH to a Chrome that you have.');

  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
