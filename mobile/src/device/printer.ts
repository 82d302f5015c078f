import { printToFileAsync } from 'expo-print';

const MARGIN = 36;

export interface Printer {
  /** Lays out a page as a PDF, and gives the uri of that temporary file. */
  printToPdf(html: string): Promise<string>;
}

export const printer: Printer = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({
      html,
      // For iOS. Android takes its margins from the page's own styles.
      margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      // Android's web view would otherwise print at the phone's text size.
      textZoom: 100,
    });

    return uri;
  },
};
