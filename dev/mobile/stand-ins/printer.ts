import type { Printer } from '@predictions/mobile/src/device/printer';

export interface StandInPrinter extends Printer {
  /** The HTML of each page. */
  printed: string[];
}

export function createStandInPrinter(): StandInPrinter {
  const printed: string[] = [];

  return {
    printed,
    printToPdf(html) {
      printed.push(html);
      return Promise.resolve(`file:///printed-${printed.length}.pdf`);
    },
  };
}
