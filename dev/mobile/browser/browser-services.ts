import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { clock } from '@predictions/mobile/src/device/clock';
import { lifecycle } from '@predictions/mobile/src/device/lifecycle';
import { links } from '@predictions/mobile/src/device/links';
import { viewCapture } from '@predictions/mobile/src/device/view-capture';
import type { Services } from '@predictions/mobile/src/shell/services';

import { createStandInSecureStore } from '../stand-ins/secure-store';
import { createStandInServices } from '../stand-ins/services';
import { createStandInStorage } from '../stand-ins/storage';
import { browserFiles } from './browser-files';
import { browserPrinter } from './browser-printer';
import { LastingMap } from './lasting-map';

/** The stand-ins, with what a browser has of its own: a real clock, storage and dialogs. */
export function createBrowserServices(serverUrl: string): Services {
  // Left alone, the Lottie player would fetch its engine from a CDN.
  setWasmUrl('/dotlottie-player.wasm');

  const standIns = createStandInServices(serverUrl);

  return {
    ...standIns,
    clock,
    files: browserFiles,
    lifecycle,
    printer: browserPrinter,
    viewCapture,
    links: { ...standIns.links, open: links.open },
    storage: createStandInStorage(new LastingMap('storage')),
    secureStore: createStandInSecureStore(new LastingMap('secure-store')),
    dialogs: {
      confirm: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
    },
    monitoring: { ...standIns.monitoring, report: console.error },
  };
}
