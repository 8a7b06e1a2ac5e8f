import type { PaperSize } from '@church-directory/core';
import { printAsync } from 'expo-print';

export interface Printer {
  /** Opens the device's own printing, which can also save a PDF, with a whole HTML document. */
  print(html: string, paper: PaperSize): Promise<void>;
  /** Lets go of the last document. */
  clear(): void;
}

const POINTS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
/** iOS takes its margins from here, and Android from the document. */
const margins = { top: 42, right: 42, bottom: 42, left: 42 };

export const printer: Printer = {
  async print(html, paper) {
    try {
      await printAsync({ html, margins, ...POINTS[paper] });
    } catch (error) {
      // This is how iOS reports that the user closed the print window.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  clear() {},
};
