import type { Printer } from '@predictions/mobile/src/device/printer';

export const NO_FILE = 'about:blank';

/** A browser makes a PDF only through its print dialog, so this opens that and hands back no file. */
export const browserPrinter: Printer = {
  printToPdf(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);

    return Promise.resolve(NO_FILE);
  },
};
