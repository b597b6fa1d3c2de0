import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import { PAGE_MARGIN_POINTS, type PageSize } from '@/domain/boxSheet';

export interface PrintDocument {
  html: string;
  pageSize: PageSize;
}

export interface Printer {
  /** Opens the system print dialog. Cancelling it is not an error. */
  printDocument(printable: PrintDocument): Promise<void>;
  /** Returns the URI of a temporary PDF file. */
  renderPdf(printable: PrintDocument): Promise<string>;
}

/** `margins` applies on iOS only; Android reads the HTML's `@page` rule. */
function createOptions({ html, pageSize }: PrintDocument): FilePrintOptions {
  const margin = PAGE_MARGIN_POINTS;
  return {
    html,
    ...pageSize,
    // Android would otherwise apply the system font scale, and rows would overflow their page.
    textZoom: 100,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrinter: Printer = {
  async printDocument(printable) {
    try {
      await printAsync(createOptions(printable));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  async renderPdf(printable) {
    const { uri } = await printToFileAsync(createOptions(printable));
    return uri;
  },
};
